import { createBatchedKeyValueStore } from '@furrow/core';
import * as watchLink from '@furrow/watch-link';
import legacyStorage, { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState, BackHandler } from 'react-native';

import { WearSession } from '../modules/wear-session';
import type {
  Display,
  VibrationPattern,
  WearAdapters,
  WearDevice,
  WearLocationProvider,
} from './adapters';
import { systemClock } from './systemClock';

/** Alternating off and on durations, long enough to feel while swinging a detector. */
const VIBRATION_DURATIONS_MS: Record<VibrationPattern, number[]> = {
  flag: [0, 160],
  find: [0, 160, 120, 160],
  trash: [0, 50, 80, 300],
  undo: [0, 40, 60, 40, 60, 40],
  tick: [0, 40],
  confirmation: [0, 350],
  arrival: [0, 80, 60, 80, 60, 80, 60, 400],
  reminder: [0, 400, 200, 400, 200, 400],
  failure: [0, 900],
};

function buildRemover(...subscriptions: { remove(): void }[]): () => void {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const device: WearDevice = {
  createUuid: randomUUID,
  exitApp: () => WearSession.exitApp(),
  onBackPress: (listener) =>
    buildRemover(
      BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      }),
    ),
  onCrownTurn: (listener) =>
    buildRemover(WearSession.addListener('onCrownTurn', (event) => listener(event.detentCount))),
  onBatteryChange: (listener) =>
    buildRemover(WearSession.addListener('onBatteryChange', (event) => listener(event.percent))),
  onHeadingChange: (listener) =>
    buildRemover(WearSession.addListener('onHeadingChange', (event) => listener(event.headingDeg))),
};

const display: Display = {
  // With the always-on display turned off, the app is paused and `isAmbient` stays false.
  isDimmed: () => WearSession.isAmbient() || AppState.currentState !== 'active',
  onUpdate: (listener) =>
    buildRemover(
      WearSession.addListener('onAmbientChange', listener),
      WearSession.addListener('onAmbientUpdate', listener),
      AppState.addEventListener('change', listener),
    ),
};

const locationProvider: WearLocationProvider = {
  hasPermission: () => WearSession.hasLocationPermission() && WearSession.isLocationEnabled(),
  requestPermission: () => WearSession.requestLocationPermission(),
  startUpdates: ({ title, text }) => WearSession.startLocationService(title, text),
  setIsLowPower: (isLowPower) => WearSession.setIsLocationLowPower(isLowPower),
  stopUpdates: () => WearSession.stopLocationService(),
  onFix: (listener) => buildRemover(WearSession.addListener('onLocationFix', listener)),
};

export function createNativeAdapters(): WearAdapters {
  return {
    clock: systemClock,
    device,
    display,
    keyValueStore: createBatchedKeyValueStore(createAsyncStorage('furrow')),
    // The default export of AsyncStorage 3 reads what AsyncStorage 2 wrote.
    legacyStore: legacyStorage,
    locationProvider,
    phoneLink: watchLink,
    vibrator: {
      playPattern: (pattern) => WearSession.playVibration(VIBRATION_DURATIONS_MS[pattern]),
    },
  };
}
