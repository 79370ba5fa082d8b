import type { ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Pressable } from './Pressable';

const VARIANTS = {
  bare: { classes: 'active:bg-selection', iconColor: 'foreground' },
  glass: { classes: 'border border-hairline bg-glass active:opacity-70', iconColor: 'foreground' },
  secondary: { classes: 'bg-selection active:opacity-70', iconColor: 'foreground' },
  primary: { classes: 'bg-primary active:opacity-70', iconColor: 'background' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  /** Acts on every tap of a quick series, as a stepper must. */
  isRepeatable?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'bare',
  color,
  iconSize = 22,
  isDisabled = false,
  isRepeatable,
  className,
}: IconButtonProps): ReactElement {
  const { classes, iconColor } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-full',
        classes,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={iconSize} color={color ?? iconColor} />
    </Pressable>
  );
}
