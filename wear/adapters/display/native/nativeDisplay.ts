import { AppState } from 'react-native';

import { WearSession } from '../../../modules/wear-session';
import type { Display } from '../display';

/** With the always-on display turned off, the watch never enters ambient mode, so both count. */
export const nativeDisplay: Display = {
  isDimmed: () => WearSession.isAmbient() || AppState.currentState !== 'active',

  onUpdate(listener) {
    const subscriptions = [
      WearSession.addListener('onAmbientChange', listener),
      WearSession.addListener('onAmbientUpdate', listener),
      AppState.addEventListener('change', listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
