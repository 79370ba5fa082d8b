import { getTrackKey } from '@furrow/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { insertHunt } from '../../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../../test-utils/createTestApp';
import { pressButton } from '../../../../test-utils/pressButton';
import { renderApp } from '../../../../test-utils/renderApp';
import { buildFix, createRecordingApp, walkNorth } from '../../../../test-utils/walking';

async function createAppAfterWalk(distanceM) {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM });
  await app.recordingService.endHunt();
  return app;
}

function renderSummary(app, hunt = app.hunt) {
  return renderApp(app, `/hunt/${hunt.id}/summary`);
}

test('shows the distance and the heatmap of a walk', async () => {
  await renderSummary(await createAppAfterWalk(120));

  expect(screen.getByLabelText('Distance: 120 m')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /Heatmap/ })).toBeOnTheScreen();
});

test('shows no hourly rate for a ten-second hunt', async () => {
  await renderSummary(await createAppAfterWalk(10));

  expect(screen.queryByText(/an hour/)).toBeNull();
});

test('says that a hunt without a fix has no trail', async () => {
  const app = await createRecordingApp();
  await app.recordingService.endHunt();

  await renderSummary(app);

  expect(screen.getByText('No trail was recorded')).toBeOnTheScreen();
});

test('shows paused time apart from active and idle time', async () => {
  const app = await createTestApp();

  await renderSummary(app, await insertHunt(app, { activeSeconds: 1800, idleSeconds: 600 }));

  expect(screen.getByText('Not recorded 20 min')).toBeOnTheScreen();
});

test('says when the track file is not on this phone', async () => {
  const app = await createAppAfterWalk(120);
  app.adapters.fileStore.contentsByPath.clear();

  await renderSummary(app);

  expect(screen.getByText('Full trail not on this phone yet')).toBeOnTheScreen();
});

test('shows the heatmap once the track file has been downloaded', async () => {
  const app = await createAppAfterWalk(120);
  jest.spyOn(app.adapters.fileStore, 'readText').mockResolvedValueOnce(null);
  const onMediaDownload = jest.spyOn(app.account.syncService, 'onMediaDownload');
  await renderSummary(app);
  const [reportDownload] = onMediaDownload.mock.lastCall;

  act(() => reportDownload(getTrackKey(app.hunt.id)));

  expect(await screen.findByRole('img', { name: /Heatmap/ })).toBeOnTheScreen();
});

test('reads the track file again after a failure', async () => {
  const app = await createAppAfterWalk(120);
  jest.spyOn(app.adapters.fileStore, 'readText').mockRejectedValueOnce(new Error('I/O error'));
  await renderSummary(app);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('img', { name: /Heatmap/ })).toBeOnTheScreen();
});

test.each([
  ['as items when none is weighed', [null, null], 'No finds · 2 pieces of trash'],
  ['as a weight when all is weighed', [0.2, 0.4], 'No finds · 2 pieces of trash, 600 g'],
  ['as a minimum when some is unweighed', [0.2, null], 'No finds · 2 pieces of trash, 200+ g'],
])('shows trash %s', async (_description, weightsKg, expectedText) => {
  const app = await createAppAfterWalk(20);
  for (const weightKg of weightsKg) {
    await app.account.findService.createFind(
      buildFindInput({ huntId: app.hunt.id, category: 'trash', weightKg }),
    );
  }

  await renderSummary(app);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows Hunt Detail for a hunt that is not over', async () => {
  await renderSummary(await createRecordingApp());

  expect(screen.getByText('This hunt isn’t over')).toBeOnTheScreen();
});

test('shows 10 min for two five-minute walks around a pause of 30', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 150, speedMps: 0.5 });
  await app.recordingService.pauseHunt();
  app.adapters.clock.advanceBy(30 * 60_000);
  await app.recordingService.resumeHunt();
  await walkNorth(app, { northM: 150, distanceM: 150, speedMps: 0.5 });
  await app.recordingService.endHunt();

  await renderSummary(app);

  expect(screen.getByLabelText('Duration: 10 min')).toBeOnTheScreen();
  expect(screen.getByText('Active 10 min')).toBeOnTheScreen();
  expect(screen.queryByText(/Not recorded|rough/)).toBeNull();
});

describe('9 of 12 minutes without GPS', () => {
  beforeEach(async () => {
    const app = await createRecordingApp();
    await walkNorth(app, { distanceM: 90 });
    app.adapters.clock.advanceBy(9 * 60_000);
    await walkNorth(app, { northM: 400, distanceM: 90 });
    await app.recordingService.endHunt();
    await renderSummary(app);
  });

  test('are shown as not recorded', () => {
    expect(screen.getByText('Active 3 min')).toBeOnTheScreen();
    expect(screen.getByText('Not recorded 9 min')).toBeOnTheScreen();
  });

  test('do not lower the hourly rate', () => {
    expect(screen.getByText(/^7,\d{3} m² an hour$/)).toBeOnTheScreen();
  });

  test('make the figures rough', () => {
    expect(screen.getByText('These figures are rough')).toBeOnTheScreen();
  });
});

test('titles the list of several open flags', async () => {
  const app = await createAppAfterWalk(120);
  await app.account.flagService.createFlag(app.hunt.id, buildFix(app, { northM: 30 }));
  await app.account.flagService.createFlag(app.hunt.id, buildFix(app, { northM: 90 }));
  await renderSummary(app);

  await pressButton(/^Flags to dig/);

  expect(screen.getByRole('heading', { name: 'Flags to dig' })).toBeOnTheScreen();
});

describe('a hunt with two coins, trash, an open flag and a dug flag', () => {
  beforeEach(async () => {
    const app = await createAppAfterWalk(120);
    const { findService, flagService } = app.account;
    const huntId = app.hunt.id;
    await findService.createFind(buildFindInput({ huntId, quantity: 2 }));
    await findService.logTrash({ huntId });
    await flagService.createFlag(huntId, buildFix(app, { northM: 60 }));
    const dugFlag = await flagService.createFlag(huntId, buildFix(app, { northM: 90 }));
    await flagService.closeFlag(dugFlag.id, 'nothing');
    await renderSummary(app);
  });

  test('counts finds, trash and open flags apart', () => {
    expect(screen.getByText('2 finds · 1 piece of trash · 1 flag to dig')).toBeOnTheScreen();
    expect(screen.getByText('2 coins')).toBeOnTheScreen();
  });

  test('marks the find and the open flag on the heatmap', () => {
    fireEvent(screen.getByTestId('thumbnail-markers'), 'layout', {
      nativeEvent: { layout: { width: 300, height: 150 } },
    });

    const testIds = screen.getAllByTestId(/^thumbnail-marker-/).map(({ props }) => props.testID);
    expect(testIds).toEqual(['thumbnail-marker-flag', 'thumbnail-marker-coin']);
  });

  test('adds the weight of the bag', async () => {
    await pressButton('Weigh the trash');
    fireEvent.changeText(screen.getByLabelText(/^Bag of trash/), '1,2');

    await pressButton('Save');

    expect(screen.getByText(/1 piece of trash, 1.2 kg/)).toBeOnTheScreen();
  });
});

test('removes the weight of the bag when its field is emptied', async () => {
  const app = await createTestApp();
  await renderSummary(app, await insertHunt(app, { trashKg: 1.2 }));
  await pressButton(/^Bag of trash/);
  fireEvent.changeText(screen.getByDisplayValue('1.2'), '');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Weigh the trash' })).toBeOnTheScreen();
});
