import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { shallow } from 'zustand/vanilla/shallow';

import { NetworkCost } from '../../../modules/network-cost';
import type { Connectivity } from '../connectivity';

/** Android's `isInternetReachable` is false on any network that blocks its validation probe. */
function hasNetwork({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const expoConnectivity: Connectivity = {
  isOnline: async () => hasNetwork(await getNetworkStateAsync()),
  isOnUnmeteredWifi: async () =>
    (await getNetworkStateAsync()).type === NetworkStateType.WIFI && NetworkCost.isUnmetered(),
  onConnectivityChange(listener) {
    let previousState: NetworkState | null = null;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal strength or the bandwidth estimate changes.
      if (shallow(state, previousState)) return;
      previousState = state;
      listener(hasNetwork(state));
    });
    return () => subscription.remove();
  },
};
