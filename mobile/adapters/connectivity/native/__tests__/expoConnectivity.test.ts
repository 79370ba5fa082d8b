import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoConnectivity } from '../expoConnectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('counts a network that Android has not validated as online', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await expoConnectivity.isOnline()).toBe(true);
});

test('reports the loss of the network', () => {
  const listener = jest.fn();
  expoConnectivity.onConnectivityChange(listener);

  addNetworkStateListener.mock.calls[0][0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
