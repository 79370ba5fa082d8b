import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProAccess } from '../../../hooks/billing/useProAccess';
import { useProLayer } from '../../../hooks/billing/useProLayer';
import { useOpenOfflineAreas } from '../../../hooks/offline/useOfflineAreas';
import { ProBadge } from '../../billing/ProBadge';
import { SectionHeading } from '../../ui/SectionHeading';
import { SettingsRow } from '../../ui/SettingsRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { GridSizeControl } from './GridSizeControl';

/** Part of the layers sheet. `onNavigate` closes that sheet before another screen opens. */
export function ProToolsSection({ onNavigate }: { onNavigate: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasPro, runProAction } = useProAccess();
  const openOfflineAreas = useOpenOfflineAreas();
  const heatmap = useProLayer('isLiveHeatmapVisible');
  const grid = useProLayer('isGridVisible');

  function handleToggle(toggleLayer: () => void): void {
    if (!hasPro) onNavigate();
    toggleLayer();
  }

  function handleMeasurePress(): void {
    onNavigate();
    runProAction(() => router.navigate('/measure'));
  }

  function handleOfflinePress(): void {
    onNavigate();
    openOfflineAreas();
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <SectionHeading title={t('map.tools.title')} />
        <ProBadge />
      </View>
      <SwitchRow
        icon="flame-outline"
        label={t('map.tools.heatmap.title')}
        hint={t('map.tools.heatmap.hint')}
        isOn={heatmap.isVisible}
        onChange={() => handleToggle(heatmap.toggleLayer)}
      />
      <SwitchRow
        icon="grid-outline"
        label={t('map.tools.grid.title')}
        hint={t('map.tools.grid.hint')}
        isOn={grid.isVisible}
        onChange={() => handleToggle(grid.toggleLayer)}
      />
      {grid.isVisible && <GridSizeControl />}
      <SettingsRow
        icon="analytics-outline"
        label={t('map.tools.measure.title')}
        hint={t('map.tools.measure.hint')}
        onPress={handleMeasurePress}
      />
      <SettingsRow
        icon="cloud-download-outline"
        label={t('offline.title')}
        onPress={handleOfflinePress}
      />
    </View>
  );
}
