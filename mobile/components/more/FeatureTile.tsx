import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { GlowCard } from '../ui/GlowCard';
import { Icon, type IconName } from '../ui/Icon';
import { mergeClasses } from '../ui/mergeClasses';
import { Text } from '../ui/Text';

interface FeatureTileProps {
  title: string;
  /** The feature's current state, such as "Linked". */
  status: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** Inside a `flex-row flex-wrap gap-3` parent, tiles form two columns, or one with large text. */
export function FeatureTile({
  title,
  status,
  icon,
  tone,
  onPress,
}: FeatureTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <GlowCard
      tone={tone}
      onPress={onPress}
      className={mergeClasses(
        'min-h-[122px] grow basis-[40%] gap-4 py-4 pl-[18px] pr-2.5',
        isLargeText && 'basis-full gap-1',
      )}
    >
      <Icon name={icon} size={26} color={tone} />
      <View>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="footnote" color="foreground">
          {status}
        </Text>
      </View>
    </GlowCard>
  );
}
