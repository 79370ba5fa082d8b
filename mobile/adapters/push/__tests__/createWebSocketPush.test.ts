import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { FakeConnectivity } from '../../../../dev/fakes/FakeConnectivity';
import { createWebSocketPush } from '../createWebSocketPush';

/** Registers on a fake `WebSocket`, whose instances collect in `sockets`. */
async function registerPush({ isOnline = true } = {}) {
  const sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  const clock = new FakeClock(0);
  const connectivity = new FakeConnectivity(isOnline);
  const push = createWebSocketPush({ baseUrl: 'https://api.example.com', clock, connectivity });
  const messages = [];
  push.onMessage((message) => messages.push(message));
  const unregister = push.register('token');
  await connectivity.isOnline();
  return { sockets, clock, connectivity, messages, unregister };
}

/** Closes the newest socket and returns the whole seconds until another one opens. */
function measureReconnectSeconds({ sockets, clock }) {
  const socket = sockets.at(-1);
  const closedAtMs = clock.getNowMs();
  socket.onclose({ code: 1006 });
  for (let step = 0; step < 100 && sockets.at(-1) === socket; step += 1) clock.advanceBy(1000);
  return (clock.getNowMs() - closedAtMs) / 1000;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0));
afterEach(() => jest.restoreAllMocks());

test('sends the token in the first message and not in the URL', async () => {
  const { sockets } = await registerPush();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/push');
  expect(sockets[0].send).toHaveBeenCalledWith('{"sessionToken":"token"}');
});

test('reports sync messages and ignores all others', async () => {
  const { sockets, messages } = await registerPush();

  for (const data of ['{"type":"heartbeat"}', 'text', '{"type":"sync"}']) {
    sockets[0].onmessage({ data });
  }

  expect(messages).toEqual([{ type: 'sync' }]);
});

test('doubles the delay between failed connections up to a limit', async () => {
  const registration = await registerPush();

  const delays = Array.from({ length: 7 }, () => measureReconnectSeconds(registration));

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('resets the delay after a message', async () => {
  const registration = await registerPush();
  measureReconnectSeconds(registration);

  registration.sockets.at(-1).onmessage({ data: '{"type":"sync"}' });

  expect(measureReconnectSeconds(registration)).toBe(1);
});

test('replaces a socket that has missed two heartbeats', async () => {
  const { sockets, clock } = await registerPush();

  clock.advanceBy(65_000);

  expect(sockets).toHaveLength(2);
});

test('keeps a socket whose heartbeats arrive', async () => {
  const { sockets, clock } = await registerPush();
  clock.advanceBy(50_000);

  sockets[0].onmessage({ data: '{"type":"heartbeat"}' });
  clock.advanceBy(50_000);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test.each([
  ['unregistering', ({ unregister }) => unregister()],
  ['losing the network', ({ connectivity }) => connectivity.setIsOnline(false)],
  ['a refusal of the token', ({ sockets }) => sockets[0].onclose({ code: 4401 })],
])('stays disconnected after %s', async (_name, endConnection) => {
  const registration = await registerPush();
  const { sockets, clock } = registration;

  endConnection(registration);
  clock.advanceBy(600_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('connects as soon as the network returns', async () => {
  const { sockets, connectivity } = await registerPush({ isOnline: false });

  connectivity.setIsOnline(true);

  expect(sockets).toHaveLength(1);
});
