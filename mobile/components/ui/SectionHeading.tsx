import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** Displayed on the right, such as "4 of 12". */
  detail?: string;
  variant?: 'overline' | 'heading';
  className?: string;
}

export function SectionHeading({
  title,
  detail,
  variant = 'overline',
  className,
}: SectionHeadingProps): ReactElement {
  return (
    <View
      className={mergeClasses('flex-row flex-wrap items-center justify-between gap-x-3', className)}
    >
      <Text role="heading" variant={variant} className="shrink">
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}
