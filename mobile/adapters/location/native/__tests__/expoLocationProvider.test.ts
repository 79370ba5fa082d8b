import { DeviceEventEmitter } from 'react-native';

import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoLocationProvider } from '../expoLocationProvider';

const COORDS = { latitude: 51.97, longitude: -1.39, accuracy: 4 };

const locationModule = installFakeModule('ExpoLocation', {
  getBackgroundPermissionsAsync: async () => ({ granted: false }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: () => Promise.reject(new Error('Task not found')),
  watchPositionImplAsync: jest.fn(),
});
const taskModule = installFakeModule('ExpoTaskManager');

/** Resolves once expo-task-manager has told its native module that the task has finished. */
function runTask(taskBody) {
  const handler = jest.fn();
  expoLocationProvider.setBackgroundFixHandler(handler);
  return new Promise((resolve) => {
    taskModule.notifyTaskFinishedAsync = async () => resolve(handler);
    const executionInfo = { eventId: '1', taskName: 'furrow-hunt-recording' };
    DeviceEventEmitter.emit(taskModule.EVENT_NAME, { ...taskBody, executionInfo });
  });
}

test.each([
  ['iOS', { ios: { accuracy: 'reduced' } }],
  ['Android', { android: { accuracy: 'coarse' } }],
])('reports approximate location on %s as granted but not precise', async (_platform, details) => {
  locationModule.getForegroundPermissionsAsync = async () => ({ status: 'granted', ...details });

  expect(await expoLocationProvider.getAccess()).toMatchObject({
    permission: 'whileInUse',
    isPrecise: false,
  });
});

test('starts updates that neither pause nor wait for movement', async () => {
  await expoLocationProvider.startBackgroundUpdates({ title: 'Recording', body: 'Long Meadow' });

  expect(locationModule.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    distanceInterval: 0,
    foregroundService: { notificationTitle: 'Recording' },
  });
});

test('does not stop a task that is not registered', async () => {
  await expect(expoLocationProvider.stopBackgroundUpdates()).resolves.toBeUndefined();
});

test("passes the task's locations on with their own timestamps", async () => {
  const handler = await runTask({ data: { locations: [{ coords: COORDS, timestamp: 1000.4 }] } });

  expect(handler).toHaveBeenCalledWith([
    { lat: 51.97, lon: -1.39, accuracyM: 4, recordedAtMs: 1000 },
  ]);
});

test('passes no fixes on for an error event', async () => {
  const handler = await runTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } });

  expect(handler).not.toHaveBeenCalled();
});

test('reports a foreground location until it is stopped', async () => {
  const listener = jest.fn();
  const stopWatching = await expoLocationProvider.watchPosition(listener);
  const [watchId] = locationModule.watchPositionImplAsync.mock.lastCall;
  const event = { watchId, location: { coords: COORDS, timestamp: 1000 } };

  locationModule.emit('Expo.locationChanged', event);
  stopWatching();
  locationModule.emit('Expo.locationChanged', event);

  expect(listener.mock.calls).toEqual([
    [{ lat: 51.97, lon: -1.39, accuracyM: 4, recordedAtMs: 1000 }],
  ]);
});
