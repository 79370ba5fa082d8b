import { SPACING } from '@furrow/theme';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { MapSource } from '../../../adapters/map/mapSource';
import type { InitialCamera, MapHandle, MapPin } from '../../../adapters/map/mapView';
import { MAP_CONTROL_MAX_FONT_SCALE } from '../../../constants/mapCard';
import { usePositionSources } from '../../../hooks/map/live/usePositionSources';
import type { Drawing } from '../../../hooks/map/useDrawing';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useQueryArea } from '../../../hooks/map/useQueryArea';
import { useOverlaySources } from '../../../hooks/overlays/useOverlaySources';
import { useSafeBottomInset } from '../../../hooks/useBottomInset';
import { useAccount } from '../../../hooks/useServices';
import { buildDrawingSources } from '../../../utils/map/drawing/drawingSources';
import { GlassSurface } from '../../ui/GlassSurface';
import { IconButton } from '../../ui/IconButton';
import { MaxFontScaleContext, Text } from '../../ui/Text';
import { ToastSlot } from '../../ui/ToastSlot';
import { FieldMap } from '../FieldMap';
import { StatusBarScrim } from '../StatusBarScrim';
import { DrawingPanel } from './DrawingPanel';
import { getVertexKind, VertexHandle } from './VertexHandle';

/** Shows a whole field of a few hectares. */
export const FIELD_ZOOM = 15.5;
const TITLE_BAR_HEIGHT = 58;

interface DrawingEditorProps {
  drawing: Drawing;
  title: string;
  initialCamera: InitialCamera;
  /** Drawn for orientation, below the drawing. */
  sources?: readonly MapSource[];
  /** Replaces the hint. */
  error?: string;
  onClose: () => void;
  /** Called when the first vertex of a line of three or more is pressed. */
  onLoopClose?: () => void;
  /** Displayed at the bottom of the panel, such as a confirm button. */
  children?: ReactNode;
}

/** A map on which to draw a line or a polygon. It fills a screen or a `FullScreenModal`. */
export function DrawingEditor({
  drawing,
  title,
  initialCamera,
  sources = [],
  error,
  onClose,
  onLoopClose,
  children,
}: DrawingEditorProps): ReactElement {
  const { t } = useTranslation();
  const { locationService } = useAccount();
  const { baseStyle } = useMapSettings();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const bottom = useSafeBottomInset();
  const mapRef = useRef<MapHandle>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const currentFix = useStore(locationService.store, locationService.getCurrentFix);
  const positionSources = usePositionSources(currentFix);
  const { queryArea, trackViewport } = useQueryArea();
  const overlaySources = useOverlaySources(queryArea);
  const { vertices, measurement, editDrawing } = drawing;
  const drawingSources = useMemo(() => buildDrawingSources(measurement), [measurement]);

  useEffect(() => locationService.watchPosition(), [locationService]);

  const pins = vertices.map((vertex, index): MapPin => {
    const kind = getVertexKind(drawing, index);
    return {
      id: `${kind}-vertex-${index}`,
      position: vertex,
      accessibilityLabel: t('map.drawing.vertex', { vertexNumber: index + 1 }),
      content: <VertexHandle kind={kind} />,
      onPress: kind === 'closing' ? onLoopClose : undefined,
      onDragEnd: (position) => editDrawing({ type: 'move', index, position }),
    };
  });

  function showPosition(): void {
    if (currentFix) mapRef.current?.moveCamera({ center: currentFix, zoom: FIELD_ZOOM });
  }

  return (
    <View className="flex-1 bg-background">
      <FieldMap
        ref={mapRef}
        baseStyle={baseStyle}
        initialCamera={initialCamera}
        sources={[...overlaySources, ...sources, ...drawingSources, ...positionSources]}
        pins={pins}
        ornamentInsets={{ bottom: bottom + panelHeight, left: SPACING.md }}
        onCameraChange={trackViewport}
        onPress={(position) => editDrawing({ type: 'add', position })}
      />
      <StatusBarScrim />
      <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
        <GlassSurface className="absolute left-3 right-3 flex-row items-center p-1" style={{ top }}>
          <IconButton icon="close" iconSize={24} label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="bodyBold" numberOfLines={1} className="flex-1 text-center">
            {title}
          </Text>
          <IconButton
            icon="navigate"
            label={t('map.drawing.showPosition')}
            isDisabled={!currentFix}
            onPress={showPosition}
          />
        </GlassSurface>
        <ToastSlot
          className="absolute left-3 right-3"
          style={{ top: top + TITLE_BAR_HEIGHT + SPACING.sm }}
        />
        <GlassSurface
          className="absolute left-3 right-3 gap-3 p-4"
          style={{ bottom }}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        >
          <DrawingPanel drawing={drawing} currentPosition={currentFix} error={error} />
          {children}
        </GlassSurface>
      </MaxFontScaleContext>
    </View>
  );
}
