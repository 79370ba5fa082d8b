import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRectangle } from '../../../../core/permissions/__tests__/permissionFixtures';
import { buildFindInput } from '../../../test-utils/buildFindInput';
import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { insertPermission } from '../../../test-utils/insertPermission';
import { pressButton, pressControl } from '../../../test-utils/pressButton';
import { renderApp, renderComponent } from '../../../test-utils/renderApp';
import { walkNorth } from '../../../test-utils/walking';
import { SiteList } from '../SiteList';

async function createSiteApp() {
  const app = await createTestApp();
  const { siteService } = app.account;
  const site = await siteService.findOrCreateSite('Long Meadow');
  const otherSite = await siteService.findOrCreateSite('Top Field');
  return { ...app, siteService, site, otherSite };
}

async function renderSitePage() {
  const app = await createSiteApp();
  await renderApp(app, `/site/${app.site.id}`);
  return app;
}

async function renameSite(name) {
  await pressButton('Site options');
  await pressButton(/Rename/);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

async function editHunt(label, text) {
  const app = await createSiteApp();
  const { id } = await insertHunt(app, { siteName: null });
  await renderApp(app, `/hunt/${id}`);
  await pressButton('Hunt options');
  await pressButton(/Edit/);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
  return { ...app, hunt: app.account.repository.getRecord('hunt', id) };
}

test('sorts sites by finds an hour', async () => {
  const app = await createSiteApp();
  await insertHunt(app, { siteId: app.site.id, startedAt: '2027-01-02T09:30:00.000Z' });
  const { id: huntId, siteId } = await insertHunt(app, { siteId: app.otherSite.id });
  await app.account.findService.createFind(buildFindInput({ huntId, siteId }));
  await renderComponent(app, () => <SiteList query="" />);

  await pressControl('Finds an hour', 'radio');

  expect(screen.getAllByRole('button', { name: /Last visit/ })[0]).toHaveTextContent(/Top Field/);
});

test('renames a site', async () => {
  await renderSitePage();

  await renameSite(' Oak  Piece');

  expect(screen.getByRole('heading', { name: 'Oak Piece' })).toBeOnTheScreen();
});

test('refuses the name of another site', async () => {
  await renderSitePage();

  await renameSite('top field');

  expect(screen.getByText('You already have a site with this name.')).toBeOnTheScreen();
});

test('shows a chosen verbal permission as agreed in person', async () => {
  const app = await renderSitePage();
  await act(() => insertPermission(app, { status: 'granted', agreementType: 'verbal' }));

  await pressButton(/Add a permission/);
  await pressControl(/Manor Farm/, 'radio');

  expect(screen.getByText('Manor Farm · agreed in person')).toBeOnTheScreen();
});

test('shows the renewal of an expired permission that covers the site', async () => {
  const app = await createSiteApp();
  const agreement = { status: 'granted', agreementType: 'verbal' };
  const expired = await insertPermission(app, { ...agreement, validTo: '2027-01-01' });
  await app.siteService.linkPermission(app.site.id, expired, null);
  await insertPermission(app, agreement);

  await renderApp(app, `/site/${app.site.id}`);

  expect(screen.getByText('Manor Farm · agreed in person')).toBeOnTheScreen();
});

test('removes a boundary whose points are cleared', async () => {
  const { siteService, site } = await renderSitePage();
  await act(() => siteService.saveBoundary(site.id, buildRectangle(100, 100)));

  await pressButton('Site options');
  await pressButton(/Edit the boundary/);
  await pressButton('Clear all points');
  await pressButton('Remove boundary');

  expect(siteService.getSite(site.id).boundary).toBeNull();
});

describe('an unsaved boundary', () => {
  async function addFirstPoint() {
    const app = await renderSitePage();
    await pressButton(/Draw the boundary/);
    await act(() => walkNorth(app, { distanceM: 4 }));
    await pressButton('Add point here, at my position');
    return app;
  }

  async function reopenEditor(app) {
    screen.unmount();
    await renderApp(await restartTestApp(app), `/site/${app.site.id}`);
    await pressButton(/Draw the boundary/);
  }

  test('is back after a relaunch', async () => {
    await reopenEditor(await addFirstPoint());

    expect(screen.getByRole('button', { name: 'Clear all points' })).toBeEnabled();
  });

  test('stays discarded after a relaunch', async () => {
    const app = await addFirstPoint();
    await pressButton('Close');
    await pressButton('Discard');

    await reopenEditor(app);

    expect(screen.getByRole('button', { name: 'Clear all points' })).toBeDisabled();
  });
});

test('follows a merge while the page is open', async () => {
  const { siteService, site, otherSite } = await renderSitePage();

  await act(() => siteService.mergeSites(site.id, otherSite.id));

  expect(screen.getByText('Long Meadow is now part of this site.')).toBeOnTheScreen();
});

test('reports a deletion while the page is open', async () => {
  const { siteService, site } = await renderSitePage();

  await act(() => siteService.deleteSite(site.id));

  expect(screen.getByText('This site is gone')).toBeOnTheScreen();
});

test('deletes a site after a confirmation', async () => {
  const { siteService, site } = await renderSitePage();

  await pressButton('Site options');
  await pressButton(/Delete site/);
  await pressButton('Delete');

  expect(siteService.getSite(site.id)).toBeNull();
});

test('edits the detector of a finished hunt', async () => {
  const { hunt } = await editHunt('Detector and settings', 'Big coil');

  expect(hunt.detectorDescription).toBe('Big coil');
});

test('puts a hunt without a site on the site whose name it is given', async () => {
  const { hunt, otherSite } = await editHunt('Site name', 'top field');

  expect(hunt.siteId).toBe(otherSite.id);
});
