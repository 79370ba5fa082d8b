import { getUsedOfflineBytes, OFFLINE_LIMITS } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { useOfflineAreas, useOpenOfflineAreas } from '../../hooks/offline/useOfflineAreas';
import { formatMegabytes } from '../../utils/offline/areaTexts';
import { FeatureTile } from '../more/FeatureTile';

export function OfflineAreasTile(): ReactElement {
  const { t } = useTranslation();
  const openOfflineAreas = useOpenOfflineAreas();
  const { hasPro } = useProAccess();
  const areas = useOfflineAreas();

  function getStatus(): string {
    if (areas.length === 0) return t(hasPro ? 'offline.tile.empty' : 'offline.tile.locked');
    if (areas.some(({ status }) => status === 'failed')) return t('offline.tile.failed');
    return t('offline.tile.usage', {
      areaCount: areas.length,
      maxAreaCount: OFFLINE_LIMITS.areaCount,
      size: formatMegabytes(getUsedOfflineBytes(areas)),
    });
  }

  return (
    <FeatureTile
      icon="cloud-download-outline"
      tone="info"
      title={t('offline.title')}
      status={getStatus()}
      onPress={openOfflineAreas}
    />
  );
}
