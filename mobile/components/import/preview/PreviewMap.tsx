import type { ImportPlan } from '@furrow/core/import';
import { SPACING } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { buildPreviewMap } from '../../../utils/import/previewMap';
import { FieldMap } from '../../map/FieldMap';

const PADDING = { top: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm, left: SPACING.sm };

export function PreviewMap({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation();
  const { baseStyle } = useMapSettings();
  const map = useMemo(() => buildPreviewMap(plan), [plan]);
  if (!map) return null;

  return (
    <View
      role="group"
      aria-label={t('import.preview.map')}
      className="h-48 overflow-hidden rounded-card bg-surface"
    >
      <FieldMap
        key={String(map.bounds)}
        baseStyle={baseStyle}
        initialCamera={{ bounds: map.bounds, padding: PADDING }}
        isInteractive={false}
        sources={map.sources}
        ornamentInsets={{ left: SPACING.sm }}
      />
    </View>
  );
}
