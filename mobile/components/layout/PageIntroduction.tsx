import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface PageIntroductionProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function PageIntroduction({
  icon,
  tone,
  title,
  message,
}: PageIntroductionProps): ReactElement {
  return (
    <View className="items-center gap-2 px-2 pb-2 pt-3">
      <Icon name={icon} size={44} color={tone} />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="footnote" className="text-center">
        {message}
      </Text>
    </View>
  );
}
