import { useAsyncAction } from '../useAsyncAction';
import { useMapSettings } from '../map/useMapSettings';
import { useProAccess } from './useProAccess';
import { useAccount } from '../useServices';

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
