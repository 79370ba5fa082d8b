import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test-utils/pressButton';
import { advanceTimers, renderComponent } from '../../../../test-utils/renderApp';
import { buildFix, createRecordingApp } from '../../../../test-utils/walking';
import { MarkerSheet } from '../MarkerSheet';

async function renderFlagSheet({ utcOffsetMinutes = 0 } = {}) {
  const app = await createRecordingApp();
  const { id } = await app.account.flagService.createFlag(app.hunt.id, buildFix(app), {
    utcOffsetMinutes,
  });
  const onClose = jest.fn();
  await renderComponent(app, () => <MarkerSheet markerIds={[id]} onClose={onClose} />);
  await advanceTimers(400);
  return { onClose, getFlag: () => app.account.stores.flag.getState().getById(id) };
}

test('shows the time of a flag as it was in the field', async () => {
  await renderFlagSheet({ utcOffsetMinutes: -600 });

  expect(screen.getByText('Fri 1 Jan 2027 · 23:00')).toBeOnTheScreen();
});

test.each(['Save note', 'Log as find'])('saves a typed note on "%s"', async (buttonName) => {
  const { getFlag } = await renderFlagSheet();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Deep signal');

  await pressButton(buttonName);

  expect(getFlag().note).toBe('Deep signal');
});

test('asks before closing over a typed note', async () => {
  await renderFlagSheet();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Deep signal');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes a flag after a confirmation', async () => {
  const { getFlag } = await renderFlagSheet();

  await pressButton('Delete flag');
  await pressButton('Delete');

  expect(getFlag()).toBeUndefined();
});

test('keeps a flag when its deletion is canceled', async () => {
  const { getFlag } = await renderFlagSheet();

  await pressButton('Delete flag');
  await pressButton('Cancel');

  expect(getFlag()).toBeDefined();
});

test('reports that it has closed', async () => {
  const { onClose } = await renderFlagSheet();

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});
