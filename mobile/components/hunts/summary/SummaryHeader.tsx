import type { Hunt } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '../../../hooks/useGoBack';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

interface SummaryHeaderProps {
  hunt: Hunt;
  onGuidePress: () => void;
}

export function SummaryHeader({ hunt, onGuidePress }: SummaryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const day = formatLocalTime(hunt.startedAt, hunt.utcOffsetMinutes, 'day');

  return (
    <View className="flex-row items-center px-1">
      <IconButton icon="close" iconSize={24} label={t('hunts.summary.close')} onPress={goBack} />
      <Text
        variant="overline"
        color="foreground"
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center"
      >
        {t('hunts.summary.overline', { day })}
      </Text>
      <IconButton
        icon="information-circle-outline"
        iconSize={24}
        label={t('hunts.guide.title')}
        onPress={onGuidePress}
      />
    </View>
  );
}
