import type { LocationFix } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationAccess, LocationProvider } from '../locationProvider';

const TASK_NAME = 'furrow-hunt-recording';
/** Each delivery is a job, and Android 16 counts jobs against a quota even in a foreground service. */
const ANDROID_BATCH_INTERVAL_MS = 15_000;

/** Android combines time and distance with AND, so the "3 s or 2 m" rule is applied in JavaScript. */
const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractional milliseconds.
    recordedAtMs: Math.round(timestamp),
  };
}

async function getPermission(
  foregroundStatus: Location.PermissionStatus,
): Promise<LocationAccess['permission']> {
  if (foregroundStatus === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (foregroundStatus === Location.PermissionStatus.DENIED) return 'denied';
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'whileInUse';
}

export const expoLocationProvider: LocationProvider = {
  async getAccess() {
    const { status, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    return {
      permission: await getPermission(status),
      canAskAgain,
      isPrecise: ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse',
      isServiceEnabled: await Location.hasServicesEnabledAsync(),
    };
  },

  async requestWhileInUsePermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestAlwaysPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      // Android's settings dialog asks for network location, which is useless without signal.
      { ...FIX_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => listener(convertLocation(location)),
    );
    return () => subscription.remove();
  },

  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // It applies only in the background, and stopping the task discards the buffered fixes.
      deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
      // The native default is true, and iOS would not resume after a long dig.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: COLORS.accent,
      },
    }),

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  // This must run while the entry module is evaluated: an event for an undefined task unregisters it.
  setBackgroundFixHandler(handler) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      async ({ data, error }) => {
        // An error event has no data. The recording service warns the user after a timeout without fixes.
        if (!error) await handler(data.locations.map(convertLocation));
      },
    );
  },
};
