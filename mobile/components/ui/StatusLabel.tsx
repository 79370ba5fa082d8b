import type { ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusLabelProps {
  icon: IconName;
  label: string;
  color: ColorName;
}

/** One item of the status row in `MapCard`. */
export function StatusLabel({ icon, label, color }: StatusLabelProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
