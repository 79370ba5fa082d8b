import { fireEvent, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { buildFinishedHunt } from '../../../test-utils/buildFinishedHunt';
import { createAppWithRules, SILVER_HOOK } from '../../../test-utils/complianceRules';
import { createTestApp } from '../../../test-utils/createTestApp';
import { renderApp } from '../../../test-utils/renderApp';
import { createRecordingApp, walkNorth } from '../../../test-utils/walking';

function fillStore(store, recordCount, buildRecord) {
  const records = Array.from({ length: recordCount }, () => buildRecord({ utcOffsetMinutes: 0 }));
  store.applyChanges(records.map((record) => ({ id: record.id, record })));
}

async function renderFinds(app) {
  await renderApp(app, '/history');
  fireEvent.press(screen.getByRole('tab', { name: 'Finds' }));
}

async function renderCoinAndRelic() {
  const app = await createTestApp();
  await app.account.findService.createFind(buildFindInput({ title: 'Groat' }));
  await app.account.findService.createFind(buildFindInput({ title: 'Thimble', category: 'relic' }));
  await renderFinds(app);
}

test('filters the finds by category', async () => {
  await renderCoinAndRelic();

  fireEvent.press(screen.getByRole('radio', { name: 'Relic' }));

  expect(screen.getByText('Thimble')).toBeOnTheScreen();
  expect(screen.queryByText('Groat')).toBeNull();
});

test('offers all categories when one has no finds', async () => {
  await renderCoinAndRelic();
  fireEvent.press(screen.getByRole('radio', { name: 'Jewelry' }));

  fireEvent.press(screen.getByRole('button', { name: 'Show all categories' }));

  expect(screen.getByText('Groat')).toBeOnTheScreen();
});

test("lists only the finds to report, with their days left, from a reminder's link", async () => {
  const app = await createAppWithRules();
  await app.account.findService.createFind(buildFindInput({ title: 'Groat' }));
  await app.account.findService.createFind(buildFindInput(SILVER_HOOK));

  await renderApp(app, '/history?filter=toReport');

  expect(screen.getByText('14 days')).toBeOnTheScreen();
  expect(screen.queryByText('Groat')).toBeNull();
});

test('shows the trash of one day as one row', async () => {
  const app = await createTestApp();
  await app.account.findService.logTrash({ huntId: null });
  await app.account.findService.logTrash({ huntId: null });

  await renderFinds(app);

  expect(screen.getByText('2 pieces of trash')).toBeOnTheScreen();
});

test('lists a hunt without reading its track file', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 50 });
  await app.recordingService.endHunt();
  const readText = jest.spyOn(app.adapters.fileStore, 'readText');

  await renderApp(app, '/history');

  expect(
    screen.getByRole('button', { name: /^Morning hunt, Sat 2 Jan, 50 s, 50 m/ }),
  ).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('mounts only the first cards of 500 hunts', async () => {
  const app = await createTestApp();
  fillStore(app.account.stores.hunt, 500, buildFinishedHunt);

  await renderApp(app, '/history');

  expect(screen.getAllByText('Long Meadow')).toHaveLength(9);
});

test('mounts only the first rows of 10,000 finds', async () => {
  const app = await createTestApp();
  fillStore(app.account.stores.find, 10_000, buildFindInput);

  await renderFinds(app);

  expect(screen.getAllByText('Hammered penny')).toHaveLength(10);
});
