import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconParagraphProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

export function IconParagraph({
  icon,
  title,
  message,
  tone = 'accent',
}: IconParagraphProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View accessible className="flex-row gap-3">
      {!isLargeText && <Icon name={icon} size={22} color={tone} />}
      <View className="flex-1">
        <Text variant="bodyBold">{title}</Text>
        <Text variant="footnote">{message}</Text>
      </View>
    </View>
  );
}
