import type { Hunt } from '@furrow/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatHuntTimes, getHuntTitle } from '../../../utils/hunts/huntTitle';
import { Text } from '../../ui/Text';

interface HuntHeadingProps {
  hunt: Hunt;
  /** Displayed beside the title. */
  children: ReactNode;
}

export function HuntHeading({ hunt, children }: HuntHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Text variant="overline">{formatHuntTimes(hunt)}</Text>
        <Text role="heading" variant="largeTitle">
          {getHuntTitle(hunt)}
        </Text>
      </View>
      {children}
    </View>
  );
}
