import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { REPOSITORY_ROOT, runCommand } from './expoCli';

/** For Linux, the Hermes bytecode compiler is published only for x64. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Exports the Hermes bundle and returns its modules' paths, which start at the repository root. */
async function exportModulePaths(workspace: string, platform: string): Promise<string[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'furrow-export-'));
  try {
    const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
    if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
    await runCommand(path.join(REPOSITORY_ROOT, workspace), 'expo', ['export', ...options]);

    const fileNames = await readdir(outputDirectory, { recursive: true });
    const mapName = fileNames.find((fileName) => fileName.endsWith('.map'));
    if (!mapName) throw new Error(`The ${platform} export of ${workspace} has no source map`);

    const json = await readFile(path.join(outputDirectory, mapName), 'utf8');
    return sourceMapSchema.parse(JSON.parse(json)).sources;
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

describe.each([
  { workspace: 'mobile', platform: 'ios' },
  { workspace: 'mobile', platform: 'android' },
  { workspace: 'wear', platform: 'android' },
])('the $platform bundle of $workspace', ({ workspace, platform }) => {
  let modulePaths: string[];

  beforeAll(async () => {
    modulePaths = await exportModulePaths(workspace, platform);
  });

  test('contains the production entry', () => {
    expect(modulePaths).toContain(`/${workspace}/index.tsx`);
  });

  test('contains no module of dev/', () => {
    const devPaths = modulePaths.filter((modulePath) =>
      /^\/(node_modules\/@furrow\/)?dev\//.test(modulePath),
    );

    expect(devPaths).toEqual([]);
  });
});
