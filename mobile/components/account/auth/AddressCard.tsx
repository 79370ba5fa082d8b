import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';

/** The address wraps instead of truncating, because the user has to check all of it. */
export function AddressCard({ label, address }: { label: string; address: string }): ReactElement {
  return (
    <View accessible className="rounded-row bg-surface px-4 py-3">
      <Text variant="overline" className="text-center">
        {label}
      </Text>
      <Text variant="bodyBold" className="text-center">
        {address}
      </Text>
    </View>
  );
}
