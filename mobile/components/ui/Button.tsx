import { COLORS, type ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { classes: 'bg-primary', contentColor: 'background' },
  secondary: { classes: 'bg-selection', contentColor: 'foreground' },
  accent: { classes: 'bg-accent', contentColor: 'background' },
  flag: { classes: 'bg-flag', contentColor: 'background' },
  destructive: { classes: 'bg-error', contentColor: 'background' },
  glass: { classes: 'border border-hairline bg-glass', contentColor: 'foreground' },
  text: { classes: 'bg-transparent', contentColor: 'foreground' },
} as const;

const SIZES = {
  compact: { classes: 'min-h-12 px-4', labelClasses: 'text-sm', iconSize: 18 },
  regular: { classes: 'min-h-[52px] px-5', labelClasses: 'text-base', iconSize: 20 },
  field: { classes: 'min-h-16 px-4', labelClasses: 'text-lg', iconSize: 24 },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `compact` is 48 points high, `regular` 52, and `field` 64, for gloved hands. */
  size?: keyof typeof SIZES;
  icon?: IconName;
  iconColor?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconColor,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { classes: variantClasses, contentColor } = VARIANTS[variant];
  const { classes: sizeClasses, labelClasses, iconSize } = SIZES[size];
  const isLargeText = useIsLargeText();

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'items-center justify-center rounded-[32px] py-2 active:opacity-70',
        variantClasses,
        sizeClasses,
        isLargeText && size === 'regular' && 'px-3',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {/* The label stays in the layout while loading, so that the button keeps its size. */}
      <View
        className={mergeClasses('max-w-full flex-row items-center gap-2', isLoading && 'opacity-0')}
      >
        {icon && !isLargeText && (
          <Icon name={icon} size={iconSize} color={iconColor ?? contentColor} />
        )}
        <Text
          variant="bodyBold"
          color={contentColor}
          className={`shrink text-center ${labelClasses}`}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <View className="absolute inset-0 items-center justify-center">
          <ActivityIndicator aria-hidden color={COLORS[contentColor]} />
        </View>
      )}
    </Pressable>
  );
}
