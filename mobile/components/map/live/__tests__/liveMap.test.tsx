import { getDistanceM, offsetPosition } from '@furrow/core';
import { act, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { createTestApp, restartTestApp } from '../../../../test-utils/createTestApp';
import { panMapTo, renderLiveMap } from '../../../../test-utils/liveMap';
import { pressButton, pressControl } from '../../../../test-utils/pressButton';
import { advanceTimers, renderApp } from '../../../../test-utils/renderApp';
import {
  buildFix,
  createRecordingApp,
  deliverFix,
  FIELD_ORIGIN,
  walkNorth,
} from '../../../../test-utils/walking';

const TRAIL_END = offsetPosition(FIELD_ORIGIN, { eastM: 0, northM: 30 });

test.each([
  ['Flag', 'flag'],
  ['Trash', 'find'],
])('%s during a 300 m jump stores the position on the trail', async (buttonName, entity) => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 30 });
  app.adapters.clock.advanceBy(1000);
  await deliverFix(app, { eastM: 300, northM: 30 });
  await renderLiveMap(app);

  await pressButton(buttonName);

  const [record] = app.account.stores[entity].getState().getAll();
  expect(getDistanceM(record, TRAIL_END)).toBeLessThan(1);
});

test('counts trash without a fix', async () => {
  const app = await createRecordingApp();
  await renderLiveMap(app);

  await pressButton('Trash');

  expect(app.account.stores.find.getState().getAll()).toMatchObject([
    { category: 'trash', findNumber: null, lat: null },
  ]);
});

test('removes trash on Undo', async () => {
  const app = await createRecordingApp();
  await renderLiveMap(app);
  await pressButton('Trash');

  await pressButton('Undo');

  expect(app.account.stores.find.getState().getAll()).toEqual([]);
});

test('shows trash only once its layer is switched on', async () => {
  const app = await createRecordingApp();
  for (const huntId of [app.hunt.id, null])
    await app.account.findService.logTrash({ huntId, ...FIELD_ORIGIN });
  await renderLiveMap(app);
  expect(screen.queryAllByLabelText('Find marker: Trash')).toHaveLength(0);

  await pressButton('Map layers');
  await pressControl(/Trash/, 'switch');
  await pressButton('Close');

  expect(screen.queryAllByLabelText('Find marker: Trash')).toHaveLength(2);
});

test('opens an earlier find while recording', async () => {
  const app = await createRecordingApp();
  await app.account.findService.createFind(
    buildFindInput({ ...FIELD_ORIGIN, huntId: null, title: 'Groat' }),
  );
  await renderLiveMap(app);

  await pressButton(/Find marker.*Groat/);

  expect(screen.getByRole('heading', { name: 'Groat' })).toBeOnTheScreen();
});

test('omits the dug flag of an earlier hunt', async () => {
  const app = await createRecordingApp();
  const { id } = await app.account.flagService.createFlag(app.hunt.id, buildFix(app));
  await app.account.flagService.closeFlag(id, 'nothing');
  await app.recordingService.endHunt();

  await renderLiveMap(app);

  expect(screen.queryByLabelText(/Flag marker/)).toBeNull();
});

test('returns to the trail on the arrow without a fix', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 30 });
  await renderApp(await restartTestApp(app));
  const initialCamera = screen.getByTestId('map').props.camera;
  panMapTo({ lat: 53, lon: 0 });

  await pressButton('Re-center map');

  const { camera } = screen.getByTestId('map').props;
  expect(camera).not.toBe(initialCamera);
  expect(getDistanceM(camera.center, TRAIL_END)).toBeLessThan(2);
});

test('ignores a change of heading below 5°', async () => {
  const app = await createRecordingApp();
  await deliverFix(app);
  await renderLiveMap(app);

  for (const headingDeg of [358, 1]) act(() => app.adapters.compass.reportHeading(headingDeg));

  const { data } = screen.getByTestId('map').props.sources.find(({ id }) => id === 'heading');
  expect(data.features[0].properties.rotationDeg).toBe(358);
});

test('opens the Start hunt sheet from a link', async () => {
  await renderApp(await createTestApp(), '/?action=startHunt');

  await advanceTimers(400);

  expect(screen.getByRole('heading', { name: 'New hunt' })).toBeOnTheScreen();
});
