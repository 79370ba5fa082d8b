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

export function spawnPortalBuild(cliArguments: string[]): NodeProcess {
  const vitePath = path.join(require.resolve('vite/package.json'), '../bin/vite.js');
  return spawnNode([vitePath, 'build', '../portal', ...cliArguments]);
}

/** Passes the output of `child` through, and rejects unless it exits with code 0. */
export async function waitForSuccess(child: NodeProcess, commandName: string): Promise<void> {
  child.stdout.pipe(process.stdout);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${commandName} exited with code ${exitCode}`);
}

export function buildPortal(): Promise<void> {
  return waitForSuccess(spawnPortalBuild(['--logLevel', 'error']), 'vite build');
}

export function spawnServer(): NodeProcess {
  return spawnNode(['--import', 'tsx', 'server/main.ts']);
}
