import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const GENERATED_DIRECTORY_NAMES = ['android', 'ios', 'node_modules', '.expo'];

/** A release configuration. No check connects to these services. */
const BUILD_ENVIRONMENT = {
  APP_VARIANT: 'release',
  API_URL: 'https://furrow.example',
  MAPBOX_ACCESS_TOKEN: 'pk.example',
  APPLE_TEAM_ID: 'EXAMPLE000',
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  NODE_ENV: 'production',
} as const;

/** Resolves to the standard output. Rejects on a non-zero exit code. */
export async function runCommand(
  projectDirectory: string,
  command: string,
  cliArguments: string[],
): Promise<string> {
  const commandPath = path.join(REPOSITORY_ROOT, 'node_modules/.bin', command);
  const { stdout } = await promisify(execFile)(commandPath, cliArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...BUILD_ENVIRONMENT },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export async function runAutolinking(
  projectDirectory: string,
  subcommand: 'resolve' | 'react-native-config',
  platform: 'android' | 'apple',
): Promise<unknown> {
  const cliArguments = [subcommand, '--platform', platform, '--json'];
  return JSON.parse(await runCommand(projectDirectory, 'expo-modules-autolinking', cliArguments));
}

/**
 * Prebuilds a temporary copy of `workspace`, which leaves a developer's own native projects
 * unchanged. The copy is a sibling of the original, so its imports resolve identically.
 */
export async function inspectPrebuild<Result>(
  workspace: 'mobile' | 'wear',
  platform: 'android' | 'ios',
  inspectProject: (projectDirectory: string) => Promise<Result>,
): Promise<Result> {
  const sourceDirectory = path.join(REPOSITORY_ROOT, workspace);
  const projectDirectory = await mkdtemp(path.join(REPOSITORY_ROOT, '.prebuild-'));
  try {
    await cp(sourceDirectory, projectDirectory, {
      recursive: true,
      filter: (source) =>
        !GENERATED_DIRECTORY_NAMES.includes(path.relative(sourceDirectory, source)),
    });
    await symlink(
      path.join(sourceDirectory, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    await runCommand(projectDirectory, 'expo', [
      'prebuild',
      '--no-install',
      '--platform',
      platform,
    ]);
    return await inspectProject(projectDirectory);
  } finally {
    await rm(projectDirectory, { recursive: true });
  }
}
