import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDatePicker {...handlers} date="2027-06-15" minimumDate="2027-06-01" />);
  const library = platform === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return { ...handlers, libraryProps: jest.mocked(library).mock.calls[0][0] };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('passes its dates as local midnights', () => {
    const { libraryProps } = renderPicker(platform);

    expect(libraryProps).toMatchObject({
      value: new Date(2027, 5, 15),
      minimumDate: new Date(2027, 5, 1),
    });
  });

  test('reports the local day of the selection', () => {
    const { libraryProps, onChange } = renderPicker(platform);

    libraryProps.onValueChange({}, new Date(2027, 5, 20, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2027-06-20');
  });
});

test('closes when the Android dialog is dismissed', () => {
  const { libraryProps, onClose } = renderPicker('android');

  libraryProps.onDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opens the Android dialog once across renders', () => {
  renderPicker('android');

  screen.rerender(<NativeDatePicker date="2027-06-16" onChange={jest.fn()} onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
