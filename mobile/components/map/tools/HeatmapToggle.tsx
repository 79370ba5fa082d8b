import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_CONTROL_MAX_FONT_SCALE } from '../../../constants/mapCard';
import { useProLayer } from '../../../hooks/billing/useProLayer';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { playHaptic } from '../../../utils/haptics';
import { ProBadge } from '../../billing/ProBadge';
import { Icon } from '../../ui/Icon';
import { mergeClasses } from '../../ui/mergeClasses';
import { Pressable } from '../../ui/Pressable';
import { MaxFontScaleContext, Text } from '../../ui/Text';

export function HeatmapToggle(): ReactElement {
  const { t } = useTranslation();
  const { isVisible, toggleLayer } = useProLayer('isHuntDetailHeatmapVisible');
  // With large text, the label would push the toggle over the back button.
  const hasLabel = !useIsLargeText();
  const contentColor = isVisible ? 'background' : 'foreground';

  function handlePress(): void {
    playHaptic('selection');
    toggleLayer();
  }

  return (
    <Pressable
      role="switch"
      aria-label={t('map.tools.heatmap.title')}
      aria-checked={isVisible}
      onPress={handlePress}
      className={mergeClasses(
        'h-12 flex-row items-center gap-2 rounded-full border border-hairline bg-glass px-3 active:opacity-70',
        isVisible && 'bg-primary',
      )}
    >
      <Icon name={isVisible ? 'flame' : 'flame-outline'} size={18} color={contentColor} />
      {hasLabel && (
        <Text variant="labelBold" color={contentColor}>
          {t('map.tools.heatmap.title')}
        </Text>
      )}
      <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
        <ProBadge />
      </MaxFontScaleContext>
    </Pressable>
  );
}
