import type { PlacedFlag, Position } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { MAP_CONTROL_MAX_FONT_SCALE } from '../../constants/mapCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useAccount } from '../../hooks/useServices';
import { describeGuidance } from '../../utils/flags/guidanceText';
import { GlassSurface } from '../ui/GlassSurface';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface GuidanceCardProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  flag: PlacedFlag;
  hasArrived: boolean;
  position: Position | null;
  headingDeg: number | null;
}

/** The distance and direction to the flag that the user is going to. */
export function GuidanceCard({ style, onLayout, ...guidance }: GuidanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { flagService } = useAccount();
  const { title, caption, accessibilityLabel, arrowDeg } = describeGuidance(
    guidance,
    useFormatters(),
  );

  return (
    <GlassSurface
      className="absolute min-h-[60px] flex-row items-center py-1 pl-4 pr-1"
      style={style}
      onLayout={onLayout}
    >
      <View
        accessible
        role="group"
        aria-label={accessibilityLabel}
        aria-live={guidance.hasArrived ? 'polite' : 'off'}
        className="flex-1 flex-row items-center gap-3"
      >
        <View
          testID="guidance-arrow"
          style={{ transform: [{ rotate: `${Math.round(arrowDeg ?? 0)}deg` }] }}
        >
          <Icon name={arrowDeg === null ? 'flag' : 'arrow-up'} size={28} color="flag" />
        </View>
        <View className="flex-1">
          <Text
            variant="bodyBold"
            maxFontSizeMultiplier={MAP_CONTROL_MAX_FONT_SCALE}
            className="text-lg"
          >
            {title}
          </Text>
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAP_CONTROL_MAX_FONT_SCALE}
          >
            {caption}
          </Text>
        </View>
      </View>
      <IconButton
        icon="close"
        label={t('flags.guidance.stop', { flagNumber: guidance.flag.flagNumber })}
        onPress={flagService.stopGuidance}
      />
    </GlassSurface>
  );
}
