import { screen } from '@testing-library/react-native';

import { Button } from '../../components/ui/Button';
import { createTestApp, throwStorageError } from '../../test-utils/createTestApp';
import { pressButton } from '../../test-utils/pressButton';
import { renderComponent } from '../../test-utils/renderApp';
import { useAsyncAction } from '../useAsyncAction';

function SaveButton({ onSave }) {
  const [runSave] = useAsyncAction('save', onSave);
  return <Button label="Save" onPress={runSave} />;
}

test('dismisses the error toast while a retry is still pending', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const onSave = jest
    .fn(() => new Promise(() => undefined))
    .mockImplementationOnce(throwStorageError);
  await renderComponent(await createTestApp(), () => <SaveButton onSave={onSave} />);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await pressButton('Save');

  expect(screen.queryByRole('alert')).toBeNull();
});
