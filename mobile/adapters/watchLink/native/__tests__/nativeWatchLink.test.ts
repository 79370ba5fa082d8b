import { requireNativeModule } from 'expo';

import { nativeWatchLink } from '../nativeWatchLink';

const nativeModule = requireNativeModule('WatchLink');

beforeEach(() => {
  nativeModule.removeAllListeners('onArrival');
  nativeModule.removeAllListeners('onStatusChange');
});

test('sends the JSON text unchanged under its message id', async () => {
  nativeModule.sendMessage = jest.fn();

  await nativeWatchLink.sendMessage('message-1', '{"id":"item-1"}');

  expect(nativeModule.sendMessage).toHaveBeenCalledWith('message-1', '{"id":"item-1"}');
});

test('rejects when the platform refuses the state', async () => {
  nativeModule.publishState = () => Promise.reject(new Error('Payload is too large'));

  await expect(nativeWatchLink.publishState('{}')).rejects.toThrow('Payload is too large');
});

test('returns a malformed inbox entry unparsed', async () => {
  nativeModule.readInbox = async () => [{ key: '7', json: '{' }];

  expect(await nativeWatchLink.readInbox()).toEqual([{ key: '7', json: '{' }]);
});

test('removes inbox entries by key', async () => {
  nativeModule.removeInboxEntries = jest.fn();

  await nativeWatchLink.removeInboxEntries(['7', '8']);

  expect(nativeModule.removeInboxEntries).toHaveBeenCalledWith(['7', '8']);
});

test('reads the link status', async () => {
  nativeModule.getStatus = async () => 'appNotInstalled';

  expect(await nativeWatchLink.getStatus()).toBe('appNotInstalled');
});

test('reports an arrival without the native event body', () => {
  const listener = jest.fn();
  nativeWatchLink.onArrival(listener);

  nativeModule.emit('onArrival', {});

  expect(listener.mock.calls).toEqual([[]]);
});

test('reports the status of a status event', () => {
  const listener = jest.fn();
  nativeWatchLink.onStatusChange(listener);

  nativeModule.emit('onStatusChange', { status: 'outOfRange' });

  expect(listener.mock.calls).toEqual([['outOfRange']]);
});

test.each(['onArrival', 'onStatusChange'] as const)(
  'does not call a removed %s listener',
  (name) => {
    const listener = jest.fn();
    const removeListener = nativeWatchLink[name](listener);

    removeListener();
    nativeModule.emit(name, { status: 'linked' });

    expect(listener).not.toHaveBeenCalled();
  },
);
