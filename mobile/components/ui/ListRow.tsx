import type { ColorName } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  value?: string;
  /** Displayed after `value`, such as a `StatusPill`. */
  trailing?: ReactNode;
  /** The chevron, switch or check mark at the end of the row. */
  children: ReactNode;
}

/**
 * The frame shared by `SettingsRow`, `SwitchRow` and `OptionList`. With large text, `label` takes
 * the width of `icon`, and `value` and `trailing` move below it.
 */
export function ListRow({
  label,
  hint,
  icon,
  onPress,
  color,
  isDisabled,
  value,
  trailing,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();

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
      {icon && !isLargeText && <Icon name={icon} color={color} />}
      <View className="shrink grow">
        <Text color={color}>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
        {isLargeText && value ? <Text variant="footnote">{value}</Text> : null}
        {isLargeText && trailing}
      </View>
      {!isLargeText && value ? (
        <Text variant="footnote" numberOfLines={2} className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {!isLargeText && trailing}
      {children}
    </Pressable>
  );
}
