import { getTrackKey } from '@furrow/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { insertHunt } from '../../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../../test-utils/createTestApp';
import { renderApp } from '../../../../test-utils/renderApp';
import { createRecordingApp, walkNorth } from '../../../../test-utils/walking';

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

  expect(screen.getByLabelText('m² per hour: –')).toBeOnTheScreen();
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
  ['as items when none is weighed', [null, null], 'Trash out: 2 items'],
  ['as a weight when all is weighed', [0.2, 0.4], 'Trash out: 600 g'],
  ['as a minimum when some is unweighed', [0.2, null], 'Trash out: 200+ g'],
])('shows trash %s', async (_description, weightsKg, expectedLabel) => {
  const app = await createAppAfterWalk(20);
  for (const weightKg of weightsKg) {
    await app.account.findService.createFind(
      buildFindInput({ huntId: app.hunt.id, category: 'trash', weightKg }),
    );
  }

  await renderSummary(app);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows Hunt Detail for a hunt that is not over', async () => {
  await renderSummary(await createRecordingApp());

  expect(screen.getByText('This hunt isn’t over')).toBeOnTheScreen();
});
