import type { OfflineArea } from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MAP_CONTROL_MAX_FONT_SCALE } from '../../constants/mapCard';
import { useLocationState } from '../../hooks/hunts/live/useLiveState';
import { usePositionSources } from '../../hooks/map/live/usePositionSources';
import { useBoundarySources } from '../../hooks/permissions/useBoundarySources';
import { buildAreaOutlinesSource } from '../../utils/offline/areaGeometry';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { FieldMap } from '../map/FieldMap';
import { MaxFontScaleContext } from '../ui/Text';
import { AreaFacts } from './AreaFacts';
import { DownloadFailure } from './DownloadFailure';
import { DownloadProgress } from './DownloadProgress';

const PADDING = { top: SPACING.xxl, right: SPACING.xl, bottom: SPACING.xxl, left: SPACING.xl };

export function AreaDetail({ area }: { area: OfflineArea }): ReactElement {
  const outlineSource = useMemo(() => buildAreaOutlinesSource([area]), [area]);
  const boundarySources = useBoundarySources();
  const positionSources = usePositionSources(useLocationState((state) => state.latestFix));
  return (
    <Screen
      toastPlacement="top"
      header={<ScreenHeader title={area.name} />}
      footer={
        <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
          <AreaFacts area={area} />
          {area.status === 'downloading' && <DownloadProgress area={area} />}
          {area.status === 'failed' && <DownloadFailure area={area} />}
        </MaxFontScaleContext>
      }
    >
      <View className="flex-1">
        <FieldMap
          baseStyle={area.baseStyle}
          initialCamera={{ bounds: area.bbox, padding: PADDING }}
          sources={[outlineSource, ...boundarySources, ...positionSources]}
        />
      </View>
    </Screen>
  );
}
