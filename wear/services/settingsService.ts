import type { ChangeSaver } from './changeSaver';
import type { StateStorage } from './stateStorage';
import { playVibration, type WearContext } from './wearContext';

export interface SettingsService {
  setIsRainLocked(isRainLocked: boolean): void;
  setIsGlovesEnabled(isGlovesEnabled: boolean): Promise<void>;
}

export function createSettingsService(
  context: WearContext,
  storage: StateStorage,
  { saveChange }: ChangeSaver,
): SettingsService {
  const { clock, device } = context.adapters;

  return {
    setIsRainLocked(isRainLocked) {
      storage.forceUpdate(() => ({ isRainLocked }));
      playVibration(context, 'tick');
    },

    setIsGlovesEnabled(isGlovesEnabled) {
      const at = Math.round(clock.getNowMs());
      return saveChange('change', () => ({
        messages: [{ id: device.createUuid(), type: 'settings', at, isGlovesEnabled }],
        vibration: 'tick',
        notice: null,
      }));
    },
  };
}
