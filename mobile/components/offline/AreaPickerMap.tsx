import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocationState } from '../../hooks/hunts/live/useLiveState';
import { usePositionWatch } from '../../hooks/location/usePositionWatch';
import { usePositionSources } from '../../hooks/map/live/usePositionSources';
import type { AreaPickerState } from '../../hooks/offline/useAreaPicker';
import { useOfflineAreas } from '../../hooks/offline/useOfflineAreas';
import { useBoundarySources } from '../../hooks/permissions/useBoundarySources';
import { buildAreaOutlinesSource } from '../../utils/offline/areaGeometry';
import { FieldMap } from '../map/FieldMap';
import { GlassSurface } from '../ui/GlassSurface';
import { IconButton } from '../ui/IconButton';
import { mergeClasses } from '../ui/mergeClasses';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Equal on all sides, so that the frame's center is the camera's center. */
const FRAME_INSET = 24;

interface AreaPickerMapProps {
  picker: AreaPickerState;
  /** Why the selection cannot be downloaded. It replaces the hint. */
  refusal: string | null;
}

/** A map that moves under a fixed frame. The existing areas are outlined on it. */
export function AreaPickerMap({ picker, refusal }: AreaPickerMapProps): ReactElement {
  const { t } = useTranslation();
  const areas = useOfflineAreas();
  const outlineSource = useMemo(() => buildAreaOutlinesSource(areas), [areas]);
  const boundarySources = useBoundarySources();
  const positionSources = usePositionSources(useLocationState((state) => state.latestFix));
  const { baseStyle } = picker.region;
  const otherStyle = baseStyle === 'satellite' ? 'outdoors' : 'satellite';
  usePositionWatch();

  return (
    <View className="flex-1">
      <FieldMap
        baseStyle={baseStyle}
        initialCamera={picker.initialCamera}
        sources={[outlineSource, ...boundarySources, ...positionSources]}
        ornamentInsets={{ bottom: FRAME_INSET, left: FRAME_INSET }}
        onCameraChange={picker.setCamera}
      />
      <View
        className="pointer-events-none absolute inset-0 border-background opacity-60"
        style={{ borderWidth: FRAME_INSET }}
      />
      <View
        className={mergeClasses(
          'pointer-events-none absolute inset-0 items-center border-2 border-primary p-2',
          refusal && 'border-error',
        )}
        style={{ margin: FRAME_INSET }}
        onLayout={({ nativeEvent }) => picker.setFrameSize(nativeEvent.layout)}
      >
        {refusal ? (
          <Notice
            tone="error"
            icon="alert-circle-outline"
            message={refusal}
            className="self-stretch"
          />
        ) : (
          <GlassSurface className="px-3 py-1.5">
            <Text variant="caption" color="foreground">
              {t('offline.picker.hint')}
            </Text>
          </GlassSurface>
        )}
      </View>
      <IconButton
        icon="layers-outline"
        variant="glass"
        label={t(`offline.picker.switchStyle.${otherStyle}`)}
        className="absolute bottom-9 right-9"
        onPress={() => picker.setBaseStyle(otherStyle)}
      />
    </View>
  );
}
