import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../NativeDatePicker';

const mockOpenDialog = jest.fn();

// Jest resolves files for iOS, so the library's Android files are named here.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  date: jest.requireActual('@react-native-community/datetimepicker/src/datepicker.android').default,
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));

/** `getResult` settles the dialog, as `DatePickerModule.java` does. */
async function openDialog(getResult = () => new Promise(() => undefined)) {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockOpenDialog.mockReset().mockImplementation(getResult);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDatePicker {...handlers} date="2027-06-15" minimumDate="2027-06-01" />);
  await act(() => Promise.resolve());
  return handlers;
}

test('passes its dates as local midnights', async () => {
  await openDialog();

  expect(mockOpenDialog.mock.lastCall[0]).toMatchObject({
    value: new Date(2027, 5, 15).getTime(),
    minimumDate: new Date(2027, 5, 1).getTime(),
  });
});

test('reports the local day of the selection', async () => {
  const timestamp = new Date(2027, 5, 20, 23, 30).getTime();

  const { onChange } = await openDialog(async () => ({ action: 'dateSetAction', timestamp }));

  expect(onChange).toHaveBeenCalledWith('2027-06-20');
});

test.each([
  ['is dismissed', async () => ({ action: 'dismissedAction' })],
  ['cannot open', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
])('closes when the dialog %s', async (_outcome, getResult) => {
  const { onClose } = await openDialog(getResult);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opens once across renders', async () => {
  await openDialog();

  screen.rerender(<NativeDatePicker date="2027-06-16" onChange={jest.fn()} onClose={jest.fn()} />);

  expect(mockOpenDialog).toHaveBeenCalledTimes(1);
});
