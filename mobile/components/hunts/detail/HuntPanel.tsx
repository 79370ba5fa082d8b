import { SPACING } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHuntDetailLayout } from '../../../hooks/hunts/useHuntDetailLayout';
import { IconButton } from '../../ui/IconButton';
import { ToastDock } from '../../ui/ToastDock';

interface HuntPanelProps {
  /** An expanded panel covers the map up to the toolbar. */
  isExpanded: boolean;
  minHeight?: number;
  /** A `ScreenFooter` follows, and clears the home bar. */
  hasFooter?: boolean;
  children: ReactNode;
}

export function HuntPanel({
  isExpanded,
  minHeight,
  hasFooter,
  children,
}: HuntPanelProps): ReactElement {
  const { toolbarBottom, panelTop } = useHuntDetailLayout(minHeight);
  const top = isExpanded ? toolbarBottom + SPACING.md : panelTop;
  const animatedStyle = useAnimatedStyle(() => ({ top: withTiming(top) }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View className="-mx-px flex-1 overflow-hidden rounded-t-card border border-b-0 border-hairline bg-background pt-3">
        <ToastDock hasFooter={hasFooter}>{children}</ToastDock>
      </View>
    </Animated.View>
  );
}

interface PanelToggleProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function PanelToggle({ isExpanded, onChange }: PanelToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isExpanded ? 'map-outline' : 'list-outline'}
      label={isExpanded ? t('hunts.detail.showMap') : t('hunts.detail.showList')}
      onPress={() => onChange(!isExpanded)}
      className="bg-surface"
    />
  );
}
