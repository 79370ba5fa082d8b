import path from 'node:path';

import { waitForShutdownSignal } from '@furrow/server/http/lifecycle';
import express from 'express';

import { SERVER_ADDRESS_PATH } from '../server/devApi';
import { startTestServer } from '../server/startTestServer';
import { buildPortal, PREVIEW_DIRECTORY, spawnExpo, waitForSuccess } from './childProcesses';
import { readPort } from './readPort';
import { writeSampleUser } from './writeSampleUser';

const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

function exportPreview(): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
  return waitForSuccess(expo, 'expo export');
}

/**
 * Serves a production build for the end-to-end tests, where it loads faster than Metro's, and a
 * server on a temporary database.
 */
async function servePreviewBuild(): Promise<void> {
  const port = readPort('PREVIEW_PORT', 8081);
  await writeSampleUser();
  await Promise.all([exportPreview(), buildPortal()]);
  const server = await startTestServer({ previewUrl: `http://localhost:${port}` });
  const previewServer = express()
    .get(SERVER_ADDRESS_PATH, (_request, response) => response.json({ url: server.url }))
    .use(express.static(OUTPUT_DIRECTORY, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(port, 'localhost');

  await waitForShutdownSignal();
  previewServer.close();
  await server.stop();
}

void servePreviewBuild();
