import { buildFakeSession } from '../../dev/fakes/buildFakeSession';
import { createFakeAdapters, restartFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createServices } from '../services/createServices';

export const TEST_START_MS = Date.parse('2027-01-02T09:00:00.000Z');

/** The app's real services on fake adapters, with a user signed in. */
export async function createTestApp(adapters = createFakeAdapters(TEST_START_MS)) {
  const services = createServices(adapters);
  const account =
    (await services.sessionService.loadAccount()) ??
    (await services.sessionService.startSession(buildFakeSession()));
  return { adapters, services, account };
}

/** Launches the app again on the same storage, as after a kill. */
export function restartTestApp({ adapters }) {
  return createTestApp(restartFakeAdapters(adapters));
}

/** Assign to a fake store's `beforeWrite` to fail every write. */
export function throwStorageError() {
  throw new Error('No space left on device');
}
