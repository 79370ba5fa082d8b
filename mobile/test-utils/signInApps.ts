import { createFakeAdapters, restartFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { setUpTestServer } from '../../server/test-utils/setUpTestServer';
import { createServices } from '../services/createServices';
import { TEST_START_MS } from './createTestApp';
import { waitUntilIdle } from './syncedApps';

async function launchPhone(adapters) {
  const services = createServices(adapters);
  await services.sessionService.loadAccount();
  return {
    adapters,
    ...services,
    get session() {
      return services.sessionService.store.getState();
    },
    get account() {
      return this.session.account;
    },
    get attempt() {
      return services.authService.store.getState().attempt;
    },
  };
}

export function relaunchPhone({ adapters }) {
  return launchPhone(restartFakeAdapters(adapters));
}

/** The file paths and storage keys that hold data of `userId`. */
export function listStoredNames({ adapters }, userId) {
  const { fileStore, keyValueStore } = adapters;
  const names = [...fileStore.contentsByPath.keys(), ...keyValueStore.valuesByKey.keys()];
  return names.filter((name) => name.includes(userId));
}

/** Starts the real server, on a fake clock, for one test file. */
export async function setUpSignInServer(options = {}) {
  const { server, clock: serverClock } = await setUpTestServer(options);

  function createSignedOutPhone() {
    const adapters = createFakeAdapters(TEST_START_MS);
    adapters.apiClient.serverUrl = server.url;
    return launchPhone(adapters);
  }

  async function createSignedInPhone(email?: string) {
    const phone = await createSignedOutPhone();
    await phone.sessionService.startSession(await server.createSession(email));
    await waitUntilIdle(phone);
    return phone;
  }

  async function isTokenValid(sessionToken) {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    return (await fetch(`${server.url}/account`, { headers })).ok;
  }

  /** Resolves to the token of the mailed link. */
  async function requestLink(phone, email, intent = 'signIn') {
    await phone.authService.sendLink(email, intent);
    return new URL(server.inbox.listMail(email)[0].linkUrl).searchParams.get('token');
  }

  return {
    server,
    serverClock,
    createSignedOutPhone,
    createSignedInPhone,
    isTokenValid,
    requestLink,
  };
}
