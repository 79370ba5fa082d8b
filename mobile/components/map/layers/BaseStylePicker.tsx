import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../../hooks/useServices';
import { BASE_STYLES } from '../../../services/map/mapSettings';
import { BaseStyleTile } from './BaseStyleTile';

/** Sets the base map of every map in the app. */
export function BaseStylePicker(): ReactElement {
  const { t } = useTranslation();
  const { mapSettingsService } = useAccount();
  const settings = useMapSettings();
  const [updateSettings] = useAsyncAction('updateMapSettings', mapSettingsService.updateSettings);

  return (
    <View
      role="radiogroup"
      aria-label={t('hunts.live.layers.baseStyle')}
      className="flex-row gap-3"
    >
      {BASE_STYLES.map((baseStyle) => (
        <BaseStyleTile
          key={baseStyle}
          baseStyle={baseStyle}
          isSelected={baseStyle === settings.baseStyle}
          onPress={() => void updateSettings({ baseStyle })}
        />
      ))}
    </View>
  );
}
