import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { AddressText } from '../AddressText';

export function AddressCard({ label, address }: { label: string; address: string }): ReactElement {
  return (
    <View accessible className="rounded-row bg-surface px-4 py-3">
      <Text variant="overline" className="text-center">
        {label}
      </Text>
      <AddressText address={address} />
    </View>
  );
}
