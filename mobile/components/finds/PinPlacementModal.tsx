import { SPACING, type GlyphName } from '@furrow/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPin } from '../../adapters/map/mapView';
import { MAP_CONTROL_MAX_FONT_SCALE } from '../../constants/mapCard';
import { usePinPlacement } from '../../hooks/finds/usePinPlacement';
import { useHuntTrailSources } from '../../hooks/hunts/useHuntTrailSources';
import { useMapSettings } from '../../hooks/map/useMapSettings';
import { useBoundarySources } from '../../hooks/permissions/useBoundarySources';
import { useSiteBoundarySources } from '../../hooks/sites/useSiteBoundarySources';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useAccount } from '../../hooks/useServices';
import type { Findspot } from '../../services/finds/findspot';
import { FullScreenModal } from '../layout/FullScreenModal';
import { FieldMap } from '../map/FieldMap';
import { MarkerDisc } from '../map/MarkerDisc';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { Button } from '../ui/Button';
import { GlassSurface } from '../ui/GlassSurface';
import { IconButton } from '../ui/IconButton';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { ToastSlot } from '../ui/ToastSlot';
import { PositionInput } from './PositionInput';

const TOOLBAR_HEIGHT = 48;

interface PinPlacementProps {
  glyph: GlyphName;
  /** Null for an item that has no position yet. Read once per opening. */
  initialFindspot: Findspot | null;
  /** The hunt whose trail is drawn for orientation. */
  huntId: string | null;
  /** The site whose boundary is drawn. Defaults to that of the hunt or of `initialFindspot`. */
  siteId?: string | null;
  /** Does not close the modal. */
  onConfirm: (findspot: Findspot) => void;
  /** Adds a button that removes the position. Does not close the modal. */
  onClear?: () => void;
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
  siteId,
  onConfirm,
  onClear,
  onClose,
}: PinPlacementProps): ReactElement {
  const { t } = useTranslation();
  const { formatFindspot } = useFormatters();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const bottom = useSafeBottomInset();
  const { baseStyle } = useMapSettings();
  const boundarySources = useBoundarySources();
  const { siteService } = useAccount();
  const huntSiteId = useRecord('hunt', huntId)?.siteId;
  const pinSite = initialFindspot && siteService.findSiteAt(initialFindspot);
  const siteSources = useSiteBoundarySources(siteId ?? huntSiteId ?? pinSite?.id ?? null);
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
        sources={[...boundarySources, ...siteSources, ...trailSources]}
        pins={pin ? [pin] : []}
        ornamentInsets={{ bottom: bottom + panelHeight, left: SPACING.md }}
        onCameraChange={placement.trackCamera}
        onPress={placement.placePin}
      />
      <StatusBarScrim />
      <View className="absolute left-3 right-3 flex-row gap-2" style={{ top }}>
        <IconButton icon="close" variant="glass" label={t('common.cancel')} onPress={onClose} />
        <PositionInput onPlace={placement.placePinAtText} />
        {placement.hasCurrentFix && (
          <IconButton
            icon="navigate"
            variant="glass"
            label={t('finds.pin.useMyPosition')}
            onPress={placement.placePinAtCurrentFix}
          />
        )}
      </View>
      <ToastSlot
        className="absolute left-3 right-3"
        style={{ top: top + TOOLBAR_HEIGHT + SPACING.sm }}
      />
      <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
        <GlassSurface
          className="absolute left-3 right-3 gap-4 p-4"
          style={{ bottom }}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        >
          <View accessible aria-live="polite" className="px-1">
            <Text variant="heading" className="text-lg">
              {findspot ? formatFindspot(findspot) : t('finds.pin.place')}
            </Text>
            <Text variant="footnote">
              {findspot ? t('finds.pin.moveHint') : t('finds.pin.placeHint')}
            </Text>
          </View>
          {findspot ? (
            <View className="flex-row items-center gap-2">
              {onClear && (
                <IconButton
                  icon="trash-outline"
                  variant="secondary"
                  label={t('finds.pin.clear')}
                  onPress={onClear}
                />
              )}
              <Button
                label={t('finds.pin.confirm')}
                onPress={() => onConfirm(findspot)}
                className="flex-1"
              />
            </View>
          ) : (
            <Button
              label={t('finds.pin.placeAtCenter')}
              variant="secondary"
              onPress={placement.placePinAtCenter}
            />
          )}
        </GlassSurface>
      </MaxFontScaleContext>
    </>
  );
}
