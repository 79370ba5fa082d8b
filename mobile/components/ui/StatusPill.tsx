import { COLORS, type Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  className?: string;
}

export function StatusPill({ label, tone, icon, className }: StatusPillProps): ReactElement {
  return (
    // The outer row keeps the pill at its content's width in a column and centered in a row.
    <View className={mergeClasses('flex-row', className)}>
      <View
        className="min-h-6 shrink flex-row items-center gap-1 rounded-tile px-2.5 py-0.5"
        style={{ backgroundColor: COLORS[tone] }}
      >
        {icon && <Icon name={icon} size={14} color="background" />}
        <Text variant="overline" numberOfLines={2} className="shrink text-background">
          {label}
        </Text>
      </View>
    </View>
  );
}
