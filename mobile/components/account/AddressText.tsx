import type { ReactElement } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Text } from '../ui/Text';

/** Never truncated, because the user has to check all of it. Large text breaks before the `@`. */
export function AddressText({ address }: { address: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Text
      selectable={!isLargeText}
      variant={isLargeText ? 'labelBold' : 'bodyBold'}
      className="text-center"
    >
      {isLargeText ? address.replace('@', '\n@') : address}
    </Text>
  );
}
