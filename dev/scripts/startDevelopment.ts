import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { SERVER_ADDRESS_PATH } from '../server/devApi';
import { buildBundles } from './buildBundles';
import {
  PREVIEW_DIRECTORY,
  spawnExpo,
  spawnPortalBuild,
  spawnServer,
  type NodeProcess,
} from './childProcesses';
import { readPort } from './readPort';
import { writeSampleUser } from './writeSampleUser';

/**
 * Resolves when `child` prints `readyText`, and passes its later output through. When `child`
 * exits, this process exits too.
 */
function waitUntilReady(
  child: NodeProcess,
  readyText: string,
  failureMessage: string,
): Promise<void> {
  const startupLines: string[] = [];
  let isReady = false;
  child.once('close', (exitCode) => {
    if (!isReady) console.error([...startupLines, failureMessage].join('\n'));
    process.exit(isReady ? exitCode : 1);
  });
  return new Promise((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (isReady) return console.log(line);
      startupLines.push(line);
      isReady = line.includes(readyText);
      if (isReady) resolve();
    });
  });
}

function writeServerAddress(): Promise<void> {
  const url = `http://127.0.0.1:${readPort('SERVER_PORT', 3000)}`;
  return writeFile(
    path.join(PREVIEW_DIRECTORY, 'public', SERVER_ADDRESS_PATH),
    JSON.stringify({ url }),
  );
}

/** Starts Metro, and resolves to the preview's URL once its bundles are built. */
async function startMetro(): Promise<string> {
  const port = readPort('PREVIEW_PORT', 8081);
  const previewUrl = `http://localhost:${port}`;
  await waitUntilReady(
    spawnExpo(['start', '--localhost', '--port', String(port)]),
    'Logs for your project',
    `Metro did not start on port ${port}. Set PREVIEW_PORT to use another port.`,
  );
  await buildBundles(previewUrl);
  return previewUrl;
}

async function startDevelopment(): Promise<void> {
  console.log('Starting the server and building the app. The first build takes a few minutes.');
  const [previewUrl] = await Promise.all([
    startMetro(),
    waitUntilReady(
      spawnServer(),
      'Server listening',
      'The server did not start. It reads DATABASE_URL and SERVER_PORT.',
    ),
    waitUntilReady(spawnPortalBuild(['--watch']), 'built in', 'The portal did not build.'),
    writeSampleUser(),
    writeServerAddress(),
  ]);
  console.log(`\nFurrow is running at ${previewUrl}\n`);
}

void startDevelopment();
