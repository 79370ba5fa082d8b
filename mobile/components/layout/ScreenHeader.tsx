import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface ScreenHeaderProps {
  title?: string;
  leading?: keyof typeof LEADING_ICONS;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Up to two `IconButton`s. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  // Both sides have one width, which centers the title on the screen.
  const sideWidthClass = trailing ? 'min-w-24' : 'min-w-12';

  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className={sideWidthClass}>
        <IconButton
          icon={LEADING_ICONS[leading]}
          iconSize={24}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? goBack}
        />
      </View>
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="bodyBold"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className={`flex-row items-center justify-end ${sideWidthClass}`}>{trailing}</View>
    </View>
  );
}
