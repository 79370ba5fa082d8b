import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoConnectivity } from '../expoConnectivity';

const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const networkModule = installFakeModule('ExpoNetwork');

function joinNetwork({ isUnmetered = false, ...state }) {
  networkModule.getNetworkStateAsync = async () => ({ ...CELLULAR, ...state });
  installFakeModule('NetworkCost', { isUnmetered: () => isUnmetered });
}

/** Returns the values that a listener receives when the phone emits `states`. */
function collectReports(states) {
  const reports = [];
  const removeListener = expoConnectivity.onConnectivityChange((isOnline) =>
    reports.push(isOnline),
  );
  for (const state of states) networkModule.emit('onNetworkStateChanged', { ...state });
  removeListener();
  return reports;
}

test('counts a network that Android has not validated as online', async () => {
  joinNetwork({ isInternetReachable: false });

  expect(await expoConnectivity.isOnline()).toBe(true);
});

test.each([
  ['Wi-Fi', true, { type: 'WIFI', isUnmetered: true }],
  ['a hotspot', false, { type: 'WIFI', isUnmetered: false }],
  ['5G that the system counts as unmetered', false, { type: 'CELLULAR', isUnmetered: true }],
])('on %s, isOnUnmeteredWifi is %s', async (_network, expectedResult, network) => {
  joinNetwork(network);

  expect(await expoConnectivity.isOnUnmeteredWifi()).toBe(expectedResult);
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
