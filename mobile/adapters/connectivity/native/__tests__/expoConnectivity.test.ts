import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoConnectivity } from '../expoConnectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };

/** Returns the values that a listener receives when the phone emits `states`. */
function collectReports(states) {
  const reports = [];
  expoConnectivity.onConnectivityChange((isOnline) => reports.push(isOnline));
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const state of states) emitState({ ...state });
  return reports;
}

test('counts a network that Android has not validated as online', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await expoConnectivity.isOnline()).toBe(true);
});

test('reports the loss of the network', () => {
  expect(collectReports([{ isConnected: false }])).toEqual([false]);
});

test('ignores a repeat of the same state', () => {
  expect(collectReports([CELLULAR, CELLULAR, CELLULAR])).toEqual([true]);
});

test('reports a change of network', () => {
  expect(collectReports([CELLULAR, { ...CELLULAR, type: 'WIFI' }])).toEqual([true, true]);
});

test('reports a network again once Android has validated it', () => {
  const unvalidatedState = { ...CELLULAR, isInternetReachable: false };

  expect(collectReports([unvalidatedState, CELLULAR])).toEqual([true, true]);
});
