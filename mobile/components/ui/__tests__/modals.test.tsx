import { fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createTestApp, throwStorageError } from '../../../test-utils/createTestApp';
import { pressButton } from '../../../test-utils/pressButton';
import { advanceTimers, renderComponent } from '../../../test-utils/renderApp';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Sheet } from '../Sheet';

async function renderOpenSheet({ onClosed = jest.fn(), onSave = jest.fn() }) {
  await renderComponent(await createTestApp(), function OpenSheet() {
    const [isVisible, setIsVisible] = useState(true);
    const [saveNote] = useAsyncAction('Save note', onSave);
    return (
      <Sheet
        title="Note"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        onClosed={onClosed}
      >
        <Button label="Save" onPress={saveNote} />
      </Sheet>
    );
  });
  await advanceTimers(500);
}

test('closes a sheet with the Android back button', async () => {
  await renderOpenSheet({});

  fireEvent(screen.getByTestId('modal'), 'requestClose');
  await advanceTimers(500);

  expect(screen.queryByText('Note')).toBeNull();
});

test('calls onClosed only after the sheet has left the screen', async () => {
  const onClosed = jest.fn();
  await renderOpenSheet({ onClosed });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClosed).not.toHaveBeenCalled();
  await advanceTimers(500);

  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('shows a failed action inside the open sheet', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await renderOpenSheet({ onSave: jest.fn(throwStorageError) });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTimers(0);

  expect(within(screen.getByTestId('modal')).getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

test.each([
  ['database or disk is full', /Free up some space/],
  ['database is locked', /Couldn’t save that. Please try again/],
])('describes the failure "%s"', async (errorMessage, expectedText) => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await renderOpenSheet({ onSave: jest.fn().mockRejectedValue(new Error(errorMessage)) });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('dismisses the error toast when a retry succeeds', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await renderOpenSheet({ onSave: jest.fn().mockImplementationOnce(throwStorageError) });
  await pressButton('Save');

  await pressButton('Save');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('ignores a press while the action is pending', async () => {
  const onSave = jest.fn();
  await renderOpenSheet({ onSave });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTimers(0);

  expect(onSave).toHaveBeenCalledTimes(1);
});

test('keeps a pending dialog open', async () => {
  const onClose = jest.fn();
  await renderComponent(await createTestApp(), () => (
    <ConfirmDialog
      isVisible
      isPending
      title="Delete?"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onClose={onClose}
    />
  ));

  fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(onClose).not.toHaveBeenCalled();
});
