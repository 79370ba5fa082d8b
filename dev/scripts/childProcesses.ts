import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Readable } from 'node:stream';

export const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');

export type NodeProcess = ChildProcessByStdio<null, Readable, null>;

/** Starts a Node process that ends when this one does. */
function spawnNode(nodeArguments: string[], variables: Record<string, string> = {}): NodeProcess {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => child.kill());
  // Node emits no `exit` event when a signal without a handler ends it.
  const exitProcess = (): never => process.exit();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, exitProcess);
    child.once('exit', () => process.off(signal, exitProcess));
  }
  return child;
}

/** Runs the Expo CLI on the preview, offline and without telemetry. */
export function spawnExpo(cliArguments: string[]): NodeProcess {
  return spawnNode([require.resolve('expo/bin/cli'), ...cliArguments], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}

function spawnPortalBuild(cliArguments: string[] = []): NodeProcess {
  const vitePath = path.join(require.resolve('vite/package.json'), '../bin/vite.js');
  const vite = spawnNode([vitePath, 'build', '../portal', '--logLevel', 'error', ...cliArguments]);
  vite.stdout.pipe(process.stdout);
  return vite;
}

export async function buildPortal(): Promise<void> {
  const [exitCode] = await once(spawnPortalBuild(), 'exit');
  if (exitCode !== 0) throw new Error(`vite build exited with code ${exitCode}`);
}

/** Builds the portal in the background, and again whenever its source changes. */
export function watchPortal(): void {
  spawnPortalBuild(['--watch']);
}

export function spawnServer(): NodeProcess {
  return spawnNode(['--import', 'tsx', 'server/main.ts']);
}
