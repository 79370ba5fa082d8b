import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glow } from '../ui/Glow';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { WatchIllustration } from './WatchIllustration';

interface WatchHeadlineProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** A drawn watch that displays `icon`, above a title and a message. */
export function WatchHeadline({ icon, tone, title, message }: WatchHeadlineProps): ReactElement {
  return (
    <View aria-live="polite" className="items-center gap-1">
      <WatchIllustration diameter={88}>
        <Glow tone={tone} peakOpacity={0.6} />
        <Icon name={icon} size={40} color={tone} />
      </WatchIllustration>
      <Text role="heading" variant="title" className="mt-1 max-w-full text-center">
        {title}
      </Text>
      <Text className="w-full max-w-80 text-center text-secondary">{message}</Text>
    </View>
  );
}
