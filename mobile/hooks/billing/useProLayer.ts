import { useMapSettings } from '../map/useMapSettings';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useProAccess } from './useProAccess';

type ProLayerSetting = 'isGridVisible' | 'isLiveHeatmapVisible' | 'isHuntDetailHeatmapVisible';

interface ProLayer {
  /** False without Pro. The setting is kept, so the layer returns after a renewal. */
  isVisible: boolean;
  /** Opens the Paywall for a user without Pro. */
  toggleLayer: () => void;
}

export function useProLayer(setting: ProLayerSetting): ProLayer {
  const { mapSettingsService } = useAccount();
  const { hasPro, runProAction } = useProAccess();
  const isEnabled = useMapSettings()[setting];
  const [updateSettings] = useAsyncAction('updateMapSettings', mapSettingsService.updateSettings);

  return {
    isVisible: hasPro && isEnabled,
    toggleLayer: () => runProAction(() => void updateSettings({ [setting]: !isEnabled })),
  };
}
