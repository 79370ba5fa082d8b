import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import express from 'express';
import { afterAll } from 'vitest';

import { FakeAppleIssuer } from '../../dev/server/FakeAppleIssuer';
import { FakeGoogleIssuer } from '../../dev/server/FakeGoogleIssuer';
import { createCertificateChain } from '../../dev/server/stores/certificateChain';
import { FakePlayStore } from '../../dev/server/stores/FakePlayStore';
import { createTlsCertificate } from '../../dev/server/tlsCertificate';
import { startListening } from '../http/lifecycle';
import { systemClock } from '../time';

const PRELOAD_PATH = fileURLToPath(new URL('../../dev/server/redirectHttps.cjs', import.meta.url));
const HOST_NAMES = ['*.googleapis.com', 'appleid.apple.com', 'api.storekit.apple.com'];

function createPlayStoreHandler(playStore) {
  return async ({ method, headers, body, hostname, originalUrl }, response) => {
    const request = new Request(`https://${hostname}${originalUrl}`, { method, headers, body });
    const answer = await playStore.handleRequest(request);
    response.status(answer.status).json(await answer.json());
  };
}

async function buildCredentialVariables({ google, apple, playStore }) {
  const { bundleId, teamId, keyId, privateKey } = apple.clientCredentials;
  return {
    GOOGLE_CLIENT_IDS: google.clientId,
    APPLE_BUNDLE_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_APP_ID: '1',
    APP_STORE_ISSUER_ID: teamId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_PRIVATE_KEY: privateKey,
    APP_STORE_ROOT_CERTIFICATES: (await createCertificateChain()).root.derBase64,
    PLAY_STORE_PACKAGE_NAME: playStore.settings.packageName,
    PLAY_STORE_CLIENT_EMAIL: playStore.settings.clientEmail,
    PLAY_STORE_PRIVATE_KEY: playStore.settings.privateKey,
  };
}

/**
 * Serves Google's and Apple's hosts over TLS on loopback, for one test file. `environment` makes
 * the production entry use them. `interceptRequest` is a middleware that can answer in their place.
 */
export async function startFakeServices(interceptRequest = (_request, _response, next) => next()) {
  const fakes = {
    google: new FakeGoogleIssuer(systemClock),
    apple: new FakeAppleIssuer(systemClock),
    playStore: new FakePlayStore(systemClock),
  };
  const app = express()
    .use(interceptRequest)
    .use('/oauth2/v3', fakes.google.createRoutes())
    .use(
      ['/token', '/androidpublisher'],
      express.text({ type: '*/*' }),
      createPlayStoreHandler(fakes.playStore),
    )
    .use(fakes.apple.createRoutes());

  const certificate = await createTlsCertificate(HOST_NAMES);
  const directory = await mkdtemp(join(tmpdir(), 'furrow-certificate-'));
  const certificatePath = join(directory, 'certificate.pem');
  await writeFile(certificatePath, certificate.cert);
  const server = createServer(certificate, app);
  const port = await startListening(server, 0, '127.0.0.1');
  afterAll(async () => {
    server.close().closeAllConnections();
    await rm(directory, { recursive: true });
  });

  const environment = {
    ...(await buildCredentialVariables(fakes)),
    NODE_OPTIONS: `--require ${JSON.stringify(PRELOAD_PATH)}`,
    NODE_EXTRA_CA_CERTS: certificatePath,
    FAKE_SERVICES_PORT: String(port),
  };
  return { ...fakes, certificate, environment };
}
