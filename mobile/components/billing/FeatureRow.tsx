import type { Tone } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Glow } from '../ui/Glow';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FeatureRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  trailing?: ReactNode;
}

export function FeatureRow({ icon, tone, title, hint, trailing }: FeatureRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="size-11 items-center justify-center overflow-hidden rounded-row bg-surface">
        <Glow tone={tone} peakOpacity={0.3} />
        <Icon name={icon} size={22} color={tone} />
      </View>
      <View className="flex-1">
        <Text variant="bodyBold">{title}</Text>
        <Text variant="footnote">{hint}</Text>
      </View>
      {trailing}
    </View>
  );
}
