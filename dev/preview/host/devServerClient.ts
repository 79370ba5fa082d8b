import { parseJson, sessionSchema, type Session } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  receivedMailSchema,
  SERVER_ADDRESS_PATH,
  serverAddressSchema,
  type ProStateRequest,
  type ReceivedMail,
  type TestLoginRequest,
} from '../../server/devApi';

/** The page's own connection to the dev server. The phone's airplane mode does not affect it. */
export interface DevServerClient {
  url: string;
  mailStore: StoreApi<{ receivedMail: ReceivedMail[] }>;
  refreshMail(): Promise<void>;
  createSession(login: TestLoginRequest): Promise<Session>;
  revokeSession(sessionToken: string): Promise<void>;
  setProState(request: ProStateRequest): Promise<void>;
}

async function fetchServerUrl(): Promise<string> {
  const address = parseJson(await (await fetch(SERVER_ADDRESS_PATH)).text(), serverAddressSchema);
  if (!address) throw new Error(`${SERVER_ADDRESS_PATH} is missing. Restart \`npm run dev\`.`);
  return address.url;
}

export async function connectToDevServer(): Promise<DevServerClient> {
  const url = await fetchServerUrl();
  const mailStore = createStore<{ receivedMail: ReceivedMail[] }>(() => ({ receivedMail: [] }));

  async function sendRequest(path: string, options?: RequestInit): Promise<Response> {
    const response = await fetch(`${url}${path}`, options);
    if (!response.ok)
      throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response;
  }

  function postJson(path: string, body: unknown): Promise<Response> {
    const headers = { 'Content-Type': 'application/json' };
    return sendRequest(path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  async function refreshMail(): Promise<void> {
    const response = await sendRequest('/dev/mail');
    mailStore.setState({ receivedMail: receivedMailSchema.array().parse(await response.json()) });
  }

  await refreshMail();

  return {
    url,
    mailStore,
    refreshMail,

    async createSession(login) {
      const response = await postJson('/dev/sessions', login);
      return sessionSchema.parse(await response.json());
    },

    async setProState(request) {
      await postJson('/dev/pro-state', request);
    },

    async revokeSession(sessionToken) {
      const headers = { Authorization: `Bearer ${sessionToken}` };
      await sendRequest('/auth/sign-out', { method: 'POST', headers });
    },
  };
}
