import { FakeConnectivity } from '@furrow/dev/fakes/FakeConnectivity';
import { act, renderHook } from '@testing-library/react-native';

import { offlineModule } from '../../../../test-utils/fakeMapboxModules';
import { createMapboxOfflinePacks } from '../../../offlinePacks/native/createMapboxOfflinePacks';
import { useMapboxStyle } from '../useMapboxStyle';

const OUTDOORS_URL = 'mapbox://styles/mapbox/outdoors-v12';
const REGION = { bbox: [-1.4, 51.9, -1.3, 52], minZoom: 10, maxZoom: 18 };
const offlinePacks = createMapboxOfflinePacks('pk.test');

function renderStyle({ baseStyle = 'outdoors', hasNetwork = true } = {}) {
  const connectivity = Object.assign(new FakeConnectivity(), { hasNetwork });
  const hook = renderHook((style) => useMapboxStyle(style, connectivity), {
    initialProps: baseStyle,
  });
  return { ...hook, connectivity };
}

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => Promise.all([...offlineModule.packsByName.keys()].map(offlinePacks.deletePack)));

test('loads satellite from a style that needs no download', () => {
  const { result } = renderStyle({ baseStyle: 'satellite' });

  expect(JSON.parse(result.current.styleUrl).sources).toEqual({});
});

test('reverts to the local style when outdoors fails to load', () => {
  const { result } = renderStyle();

  act(() => result.current.handleError());

  expect(JSON.parse(result.current.styleUrl).sources).toEqual({});
});

test('reverts to the local style when outdoors times out', async () => {
  const { result } = renderStyle();

  await advanceTimers(8000);

  expect(JSON.parse(result.current.styleUrl).sources).toEqual({});
});

test.each([
  ['reverts after 1 s offline', { hasNetwork: false }, true],
  ['waits for a slow network', {}, false],
])('%s', async (_description, options, expectedIsLocal) => {
  const { result } = renderStyle(options);

  await advanceTimers(1000);

  expect(result.current.isLocal).toBe(expectedIsLocal);
});

test.each([
  ['reverts after 1 s offline with a satellite pack', 'satellite', true],
  ['waits for an outdoors pack offline', 'outdoors', false],
])('%s', async (_description, baseStyle, expectedIsLocal) => {
  await offlinePacks.startDownload('pack', { ...REGION, baseStyle }, jest.fn());
  const { result } = renderStyle({ hasNetwork: false });

  await advanceTimers(1000);

  expect(result.current.isLocal).toBe(expectedIsLocal);
});

test('keeps a loaded outdoors style when a tile fails', () => {
  const { result } = renderStyle();
  act(() => result.current.handleLoad());

  act(() => result.current.handleError());

  expect(result.current.styleUrl).toBe(OUTDOORS_URL);
});

test('retries outdoors when it is selected again', () => {
  const { result, rerender } = renderStyle();
  act(() => result.current.handleError());

  rerender('satellite');
  rerender('outdoors');

  expect(result.current.styleUrl).toBe(OUTDOORS_URL);
});

test('retries outdoors when the network returns', async () => {
  const { result, connectivity } = renderStyle({ hasNetwork: false });
  await advanceTimers(1000);

  act(() => connectivity.setIsOnline(true));

  expect(result.current.styleUrl).toBe(OUTDOORS_URL);
});
