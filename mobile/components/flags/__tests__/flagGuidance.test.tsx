import { act, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { renderLiveMap } from '../../../test-utils/liveMap';
import { pressButton } from '../../../test-utils/pressButton';
import { buildFix, createRecordingApp, deliverFix, walkNorth } from '../../../test-utils/walking';

/** Starts going to a flag that is 20 m north of the user. */
async function renderGuidance() {
  const app = await createRecordingApp();
  const { id } = await app.account.flagService.createFlag(
    app.hunt.id,
    buildFix(app, { northM: 20 }),
  );
  await deliverFix(app);
  await renderLiveMap(app);
  await pressButton('Flag marker 1');
  await pressButton('Go to');
  return { ...app, getFlag: () => app.account.stores.flag.getState().getById(id) };
}

async function renderArrival() {
  const app = await renderGuidance();
  await act(() => walkNorth(app, { distanceM: 20 }));
  return app;
}

test('names the direction before there is a heading', async () => {
  await renderGuidance();

  expect(screen.getByText('20 m N')).toBeOnTheScreen();
});

test('turns the arrow with the compass', async () => {
  const { adapters } = await renderGuidance();

  act(() => adapters.compass.reportHeading(90));

  expect(screen.getByTestId('guidance-arrow')).toHaveStyle({ transform: [{ rotate: '270deg' }] });
});

test('uses the direction of travel without a compass', async () => {
  const app = await renderGuidance();

  await act(() => walkNorth(app, { distanceM: 8 }));

  expect(screen.getByLabelText('12 m at 12 o’clock, to Flag 1')).toBeOnTheScreen();
});

test('shows no distance from a stale fix', async () => {
  const { adapters } = await renderGuidance();

  act(() => adapters.clock.advanceBy(60_000));

  expect(screen.getByLabelText('No GPS, to Flag 1')).toBeOnTheScreen();
});

test('vibrates once on arrival', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();

  await renderArrival();

  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('logs trash at the position of the flag', async () => {
  const { account, getFlag, hunt } = await renderArrival();

  await pressButton('Log as trash');

  expect(getFlag().outcome).toBe('trash');
  expect(account.stores.find.getState().getAll()).toMatchObject([
    { category: 'trash', huntId: hunt.id, lat: getFlag().lat },
  ]);
});

test('gives trash that is written up later the hunt and time of its flag', async () => {
  const app = await createRecordingApp();
  const { createdAt } = await app.account.flagService.createFlag(app.hunt.id, buildFix(app));
  await app.recordingService.endHunt();
  app.adapters.clock.advanceBy(3_600_000);
  await renderLiveMap(app);
  await pressButton('Flag marker 1');

  await pressButton('Log as trash');

  expect(app.account.stores.find.getState().getAll()).toMatchObject([
    { huntId: app.hunt.id, createdAt },
  ]);
});

test.each(['Log as trash', 'Nothing there'])('asks again after "%s" is undone', async (name) => {
  const { account } = await renderArrival();
  await pressButton(name);

  await pressButton('Undo');

  expect(screen.getByText('At Flag 1')).toBeOnTheScreen();
  expect(account.stores.find.getState().getAll()).toEqual([]);
});

test('reopens a dug flag from its marker', async () => {
  const { getFlag } = await renderArrival();
  await pressButton('Nothing there');

  await pressButton('Flag marker 1, dug');
  await pressButton('Reopen flag');

  expect(getFlag().closedAt).toBeNull();
});

test('ends when the flag is deleted', async () => {
  const { account, getFlag } = await renderGuidance();

  await act(() => account.flagService.deleteFlag(getFlag().id));

  expect(screen.queryByText('to Flag 1')).toBeNull();
});
