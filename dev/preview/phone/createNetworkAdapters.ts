import type { ServiceAdapters } from '@furrow/mobile/adapters/adapters';
import { systemClock } from '@furrow/mobile/adapters/clock/native/systemClock';
import { createWebSocketPush } from '@furrow/mobile/adapters/push/createWebSocketPush';

import { FakeApiClient } from '../../fakes/FakeApiClient';
import { FakeConnectivity } from '../../fakes/FakeConnectivity';
import { FakeIdentityProvider } from '../../fakes/FakeIdentityProvider';
import { createBrowserFileTransfer } from '../../fakes/fetchFileTransfer';
import { getTestEmail } from '../host/hostState';
import type { PreviewHost } from '../host/previewHost';
import { createPreviewBilling } from './createPreviewBilling';

type NetworkAdapters = Pick<
  ServiceAdapters,
  'apiClient' | 'billing' | 'connectivity' | 'identityProviders' | 'push'
>;

/** Connects the phone to the dev server, except in airplane mode. */
export function createNetworkAdapters(host: PreviewHost, exitSignal: AbortSignal): NetworkAdapters {
  const { store, devServer, systemPrompts } = host;
  const { fileStore } = host.storage;

  const connectivity = new FakeConnectivity(!store.getState().isAirplaneMode);
  const unsubscribe = store.subscribe(({ isAirplaneMode }, previousState) => {
    if (isAirplaneMode !== previousState.isAirplaneMode) connectivity.setIsOnline(!isAirplaneMode);
  });
  exitSignal.addEventListener('abort', unsubscribe);

  const apiClient = new FakeApiClient(
    connectivity,
    fileStore,
    createBrowserFileTransfer(fileStore),
  );
  apiClient.serverUrl = devServer.url;
  apiClient.afterResponse = async ({ path }) => {
    if (path === '/auth/magic') await devServer.refreshMail();
  };

  async function chooseEmail(title: string): Promise<string | null> {
    const { emailTag } = store.getState();
    const emails = [getTestEmail('sample', emailTag), getTestEmail('new', emailTag)];
    const selectedLabel = await systemPrompts.showPrompt({
      title,
      message: 'Choose an account to continue to Furrow.',
      options: [...emails, 'Cancel'].map((label) => ({ label, changes: {} })),
    });
    return emails.includes(selectedLabel) ? selectedLabel : null;
  }

  return {
    apiClient,
    billing: createPreviewBilling(host, { apiClient, connectivity }),
    connectivity,
    // The server's heartbeats follow real time, whatever the speed of the host's clock.
    push: createWebSocketPush({ baseUrl: devServer.url, clock: systemClock, connectivity }),
    identityProviders: [
      new FakeIdentityProvider('apple', apiClient, () => chooseEmail('Sign in with Apple')),
      new FakeIdentityProvider('google', apiClient, () => chooseEmail('Sign in with Google')),
    ],
  };
}
