import { fireEvent, screen } from '@testing-library/react-native';

import { useToast } from '../../../hooks/useToast';
import { createTestApp } from '../../../test-utils/createTestApp';
import { advanceTimers, renderComponent } from '../../../test-utils/renderApp';
import { Button } from '../Button';

async function renderToast(options) {
  await renderComponent(await createTestApp(), function ToastTrigger() {
    const { showToast } = useToast();
    return <Button label="Show" onPress={() => showToast(options)} />;
  });
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

test('hides a success toast after three seconds', async () => {
  await renderToast({ message: 'Saved' });

  await advanceTimers(3000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('replaces the visible toast and restarts the timeout', async () => {
  await renderToast({ message: 'Saved' });
  await advanceTimers(2000);

  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  await advanceTimers(2000);

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('runs the action and hides the toast', async () => {
  const onPress = jest.fn();
  await renderToast({ message: 'Saved', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});
