import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { IconButton } from '../../ui/IconButton';
import { mergeClasses } from '../../ui/mergeClasses';
import { LayersSheet } from '../layers/LayersSheet';

interface MapButtonsProps {
  isFollowing: boolean;
  onRecenter: () => void;
}

/** Memoized, because its parent renders on every fix. */
export const MapButtons = memo(function MapButtons({
  isFollowing,
  onRecenter,
}: MapButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { mapButtonsBottom, areMapButtonsInRow } = useMapLayout();
  const [isLayersSheetVisible, setIsLayersSheetVisible] = useState(false);

  return (
    <>
      <View
        className={mergeClasses('absolute right-3 gap-2', areMapButtonsInRow && 'flex-row')}
        style={{ bottom: mapButtonsBottom }}
      >
        <IconButton
          icon="layers-outline"
          variant="glass"
          className="border-outline"
          label={t('hunts.live.layers.title')}
          onPress={() => setIsLayersSheetVisible(true)}
        />
        <IconButton
          icon={isFollowing ? 'navigate' : 'navigate-outline'}
          variant="glass"
          className="border-outline"
          label={t('hunts.live.recenter')}
          onPress={onRecenter}
        />
      </View>
      <LayersSheet
        isVisible={isLayersSheetVisible}
        onClose={() => setIsLayersSheetVisible(false)}
      />
    </>
  );
});
