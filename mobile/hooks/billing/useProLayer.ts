import { useMapSettings } from '../map/useMapSettings';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useProAccess } from './useProAccess';

type ProLayerSetting = 'isGridVisible' | 'isLiveHeatmapVisible' | 'isHuntDetailHeatmapVisible';

interface ProLayer {
  /** False without Pro. The setting is kept, so the layer returns after a renewal. */
  isVisible: boolean;
  /** Without Pro it opens the Paywall, and shows the layer after a purchase. */
  toggleLayer: () => void;
}

export function useProLayer(setting: ProLayerSetting): ProLayer {
  const { mapSettingsService } = useAccount();
  const { hasPro, runProAction } = useProAccess();
  const isVisible = useMapSettings()[setting] && hasPro;
  const [updateSettings] = useAsyncAction('updateMapSettings', mapSettingsService.updateSettings);

  return {
    isVisible,
    toggleLayer: () => runProAction(() => void updateSettings({ [setting]: !isVisible })),
  };
}
