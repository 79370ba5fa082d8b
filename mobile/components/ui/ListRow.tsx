import type { ColorName } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface RowContent {
  label: string;
  hint?: string;
  icon?: IconName;
}

interface ListRowProps extends RowContent, Pick<PressableProps, 'role' | 'aria-checked'> {
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  /** Displayed after the label. */
  children: ReactNode;
}

/** The frame shared by `SettingsRow`, `SwitchRow` and `OptionList`. */
export function ListRow({
  label,
  hint,
  icon,
  onPress,
  color,
  isDisabled,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  return (
    <Pressable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-[52px] flex-row items-center gap-3 rounded-row bg-surface px-3.5 py-2.5 active:opacity-70',
        isDisabled && 'opacity-50',
      )}
    >
      {icon && <Icon name={icon} color={color} />}
      <View className="shrink grow">
        <Text color={color}>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {children}
    </Pressable>
  );
}
