import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from '../NativeDatePicker';

function renderPicker() {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      date="2027-06-15"
      minimumDate="2027-06-01"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return onChange;
}

test('passes its dates to the iOS calendar as local midnights', () => {
  renderPicker();

  expect(screen.root.props).toMatchObject({
    date: new Date(2027, 5, 15).getTime(),
    minimumDate: new Date(2027, 5, 1).getTime(),
  });
});

test('reports the local day that is selected in the iOS calendar', () => {
  const onChange = renderPicker();
  const timestamp = new Date(2027, 5, 20, 23, 30).getTime();

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenCalledWith('2027-06-20');
});
