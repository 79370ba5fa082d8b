import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

const VALUE_VARIANTS = { small: 'heading', medium: 'title', large: 'largeTitle' } as const;

interface StatProps {
  value: string;
  unit?: string;
  label: string;
  /** The value's size: 20, 24 or 30 points. */
  size?: keyof typeof VALUE_VARIANTS;
  isCentered?: boolean;
  /** For a figure that changes while it is displayed. */
  isLive?: boolean;
  className?: string;
}

export function Stat({
  value,
  unit,
  label,
  size = 'small',
  isCentered,
  isLive,
  className,
}: StatProps): ReactElement {
  const alignmentClass = isCentered ? 'text-center' : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}
      className={mergeClasses('shrink', className)}
    >
      <Text variant={VALUE_VARIANTS[size]} isTabular={isLive} className={alignmentClass}>
        {value}
        {unit ? (
          <Text
            variant="footnote"
            maxFontSizeMultiplier={1.5}
            className="tracking-[0px]"
          >{` ${unit}`}</Text>
        ) : null}
      </Text>
      <Text variant="caption" className={alignmentClass}>
        {label}
      </Text>
    </View>
  );
}
