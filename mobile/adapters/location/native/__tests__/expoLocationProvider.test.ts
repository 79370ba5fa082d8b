import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { expoLocationProvider } from '../expoLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function runTask(taskBody) {
  const handler = jest.fn();
  expoLocationProvider.setBackgroundFixHandler(handler);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  await executeTask(taskBody);
  return handler;
}

test.each([
  ['iOS', { ios: { accuracy: 'reduced' } }],
  ['Android', { android: { accuracy: 'coarse' } }],
])('reports approximate location on %s as granted but not precise', async (_platform, details) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });

  expect(await expoLocationProvider.getAccess()).toMatchObject({
    permission: 'whileInUse',
    isPrecise: false,
  });
});

test('starts updates that neither pause nor wait for movement', async () => {
  await expoLocationProvider.startBackgroundUpdates({ title: 'Recording', body: 'Long Meadow' });

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    distanceInterval: 0,
    foregroundService: { notificationTitle: 'Recording' },
  });
});

test('does not stop a task that is not registered', async () => {
  await expoLocationProvider.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("passes the task's locations on with their own timestamps", async () => {
  const coords = { latitude: 51.97, longitude: -1.39, accuracy: 4 };

  const handler = await runTask({ data: { locations: [{ coords, timestamp: 1000.4 }] } });

  expect(handler).toHaveBeenCalledWith([
    { lat: 51.97, lon: -1.39, accuracyM: 4, recordedAtMs: 1000 },
  ]);
});

test('passes no fixes on for an error event', async () => {
  const handler = await runTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } });

  expect(handler).not.toHaveBeenCalled();
});
