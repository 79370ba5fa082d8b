import { SPACING, type GlyphName } from '@furrow/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPin } from '../../adapters/map/mapView';
import { usePinPlacement } from '../../hooks/finds/usePinPlacement';
import { useHuntTrailSources } from '../../hooks/hunts/useHuntTrailSources';
import { useMapSettings } from '../../hooks/map/useMapSettings';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import type { Findspot } from '../../services/finds/findspot';
import { FullScreenModal } from '../layout/FullScreenModal';
import { FieldMap } from '../map/FieldMap';
import { MarkerDisc } from '../map/MarkerDisc';
import { Button } from '../ui/Button';
import { GlassSurface } from '../ui/GlassSurface';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ToastSlot } from '../ui/ToastSlot';

const TOOLBAR_HEIGHT = 48;

interface PinPlacementProps {
  glyph: GlyphName;
  /** Null for an item that has no position yet. Read once per opening. */
  initialFindspot: Findspot | null;
  /** The hunt whose trail is drawn for orientation. */
  huntId: string | null;
  /** Does not close the modal. */
  onConfirm: (findspot: Findspot) => void;
  onClose: () => void;
}

export function PinPlacementModal({
  isVisible,
  ...props
}: PinPlacementProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenModal isVisible={isVisible} title={t('finds.pin.place')} onClose={props.onClose}>
      <PinPlacement {...props} />
    </FullScreenModal>
  );
}

function PinPlacement({
  glyph,
  initialFindspot,
  huntId,
  onConfirm,
  onClose,
}: PinPlacementProps): ReactElement {
  const { t } = useTranslation();
  const { formatFindspot } = useFormatters();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const bottom = useSafeBottomInset();
  const { baseStyle } = useMapSettings();
  const trailSources = useHuntTrailSources(huntId);
  const { mapRef, findspot, ...placement } = usePinPlacement(initialFindspot, huntId);
  const [panelHeight, setPanelHeight] = useState(0);

  const pin: MapPin | null = findspot && {
    id: `pin-${glyph}`,
    position: findspot,
    accessibilityLabel: t('finds.pin.label'),
    content: <MarkerDisc glyph={glyph} isHighlighted />,
    onDragEnd: placement.placePin,
  };

  return (
    <>
      <FieldMap
        ref={mapRef}
        baseStyle={baseStyle}
        initialCamera={placement.initialCamera}
        sources={trailSources}
        pins={pin ? [pin] : []}
        ornamentInsets={{ bottom: bottom + panelHeight, left: SPACING.md }}
        onCameraChange={placement.trackCamera}
        onPress={placement.placePin}
      />
      <View className="absolute left-3" style={{ top }}>
        <IconButton icon="close" variant="glass" label={t('common.cancel')} onPress={onClose} />
      </View>
      {placement.hasCurrentFix && (
        <View className="absolute right-3" style={{ top }}>
          <IconButton
            icon="navigate"
            variant="glass"
            label={t('finds.pin.useMyPosition')}
            onPress={placement.placePinAtCurrentFix}
          />
        </View>
      )}
      <ToastSlot
        className="absolute left-3 right-3"
        style={{ top: top + TOOLBAR_HEIGHT + SPACING.sm }}
      />
      <GlassSurface
        className="absolute left-3 right-3 gap-4 p-4"
        style={{ bottom }}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <View accessible aria-live="polite" className="px-1">
          <Text variant="heading">
            {findspot ? formatFindspot(findspot) : t('finds.pin.place')}
          </Text>
          <Text variant="footnote">
            {findspot ? t('finds.pin.moveHint') : t('finds.pin.placeHint')}
          </Text>
        </View>
        {findspot ? (
          <Button label={t('finds.pin.confirm')} onPress={() => onConfirm(findspot)} />
        ) : (
          <Button
            label={t('finds.pin.placeAtCenter')}
            variant="secondary"
            onPress={placement.placePinAtCenter}
          />
        )}
      </GlassSurface>
    </>
  );
}
