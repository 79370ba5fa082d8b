import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../connectivity';

/** Android's `isInternetReachable` is false on any network that blocks its validation probe. */
function hasNetwork({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const expoConnectivity: Connectivity = {
  isOnline: async () => hasNetwork(await getNetworkStateAsync()),
  onConnectivityChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasNetwork(state)));
    return () => subscription.remove();
  },
};
