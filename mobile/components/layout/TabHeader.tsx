import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View className="mb-1.5 mt-3 min-h-12 flex-row items-center justify-between gap-3 px-4">
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <View className="shrink flex-row items-center">{trailing}</View>
    </View>
  );
}
