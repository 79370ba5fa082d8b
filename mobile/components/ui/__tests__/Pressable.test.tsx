import { createTestApp } from '../../../test-utils/createTestApp';
import { doubleTapButton, pressButton, tapButton } from '../../../test-utils/pressButton';
import { renderComponent } from '../../../test-utils/renderApp';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

async function renderButtons() {
  const pressedLabels: string[] = [];
  const getProps = (label) => ({ label, onPress: () => pressedLabels.push(label) });
  await renderComponent(await createTestApp(), () => (
    <>
      <Button {...getProps('Save')} />
      <Button {...getProps('Close')} />
      <IconButton {...getProps('More')} icon="add" isRepeatable />
    </>
  ));
  return pressedLabels;
}

test('acts once for a double tap', async () => {
  const pressedLabels = await renderButtons();

  await doubleTapButton('Save');

  expect(pressedLabels).toEqual(['Save']);
});

test.each(['Close', 'More'])('ignores a second tap that lands on "%s"', async (secondName) => {
  const pressedLabels = await renderButtons();

  await doubleTapButton('Save', secondName);

  expect(pressedLabels).toEqual(['Save']);
});

test('accepts a tap at the same position after 500 ms', async () => {
  const pressedLabels = await renderButtons();

  await tapButton('Save');
  await tapButton('Save', { timeMs: 500 });

  expect(pressedLabels).toEqual(['Save', 'Save']);
});

test('accepts a quick tap on the adjacent control', async () => {
  const pressedLabels = await renderButtons();

  await tapButton('Save', { pageX: 100 });
  await tapButton('Close', { pageX: 148, timeMs: 150 });

  expect(pressedLabels).toEqual(['Save', 'Close']);
});

test('accepts both taps on a repeatable control', async () => {
  const pressedLabels = await renderButtons();

  await doubleTapButton('More');

  expect(pressedLabels).toEqual(['More', 'More']);
});

test('accepts a press without a position, as a screen reader sends', async () => {
  const pressedLabels = await renderButtons();

  await tapButton('Save');
  await pressButton('Close');

  expect(pressedLabels).toEqual(['Save', 'Close']);
});
