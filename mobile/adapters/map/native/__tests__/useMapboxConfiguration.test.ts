import { renderHook, waitFor } from '@testing-library/react-native';

import { useMapboxConfiguration } from '../useMapboxConfiguration';

const mockSdkCalls: string[] = [];

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: async (token: string) => mockSdkCalls.push(`token ${token}`),
  setTelemetryEnabled: (isEnabled: boolean) => mockSdkCalls.push(`telemetry ${isEnabled}`),
}));
jest.mock('../../../readBuildSettings', () => ({
  readBuildSettings: () => ({ mapboxAccessToken: 'pk.test' }),
}));

test('sets the token, then disables telemetry, before a map may mount', async () => {
  const { result } = renderHook(useMapboxConfiguration);

  await waitFor(() => expect(result.current).toBe(true));

  expect(mockSdkCalls).toEqual(['token pk.test', 'telemetry false']);
});
