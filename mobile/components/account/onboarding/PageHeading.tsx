import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { mergeClasses } from '../../ui/mergeClasses';
import { Text } from '../../ui/Text';

const COMPACT_WINDOW_HEIGHT = 640;

interface PageHeadingProps {
  title: string;
  message: string;
  className?: string;
}

export function PageHeading({ title, message, className }: PageHeadingProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;

  return (
    <View className={mergeClasses('items-center gap-3 px-6', className)}>
      <Text role="heading" variant={isCompact ? 'title' : 'largeTitle'} className="text-center">
        {title}
      </Text>
      <Text
        variant={isCompact ? 'footnote' : 'body'}
        className="w-full max-w-[340px] text-center text-secondary"
      >
        {message}
      </Text>
    </View>
  );
}
