import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Glow } from '../ui/Glow';
import { Icon, type IconName } from '../ui/Icon';
import { mergeClasses } from '../ui/mergeClasses';
import { Text } from '../ui/Text';

interface FeatureRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  /** Such as CSV. */
  fileFormats?: readonly string[];
}

export function FeatureRow({
  icon,
  tone,
  title,
  hint,
  fileFormats,
}: FeatureRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible className={mergeClasses('flex-row gap-3', !isLargeText && 'items-center')}>
      <View className="size-11 items-center justify-center overflow-hidden rounded-row bg-surface">
        <Glow tone={tone} peakOpacity={0.3} />
        <Icon name={icon} size={22} color={tone} />
      </View>
      <View className="flex-1">
        <Text variant="bodyBold">{title}</Text>
        <Text variant="footnote">{hint}</Text>
        {fileFormats && isLargeText && <Text variant="overline">{fileFormats.join(', ')}</Text>}
      </View>
      {fileFormats && !isLargeText && (
        <Text variant="overline" className="text-right">
          {fileFormats.join('\n')}
        </Text>
      )}
    </View>
  );
}
