import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldFrame } from '../FieldFrame';

test('announces an error with its label when it appears', () => {
  const { rerender } = render(<FieldFrame label="Depth" />);

  rerender(<FieldFrame label="Depth" error="Enter a number" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Depth: Enter a number'],
  ]);
});
