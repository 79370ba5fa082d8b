import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { EMPTY_TRACK_FIGURES } from '@furrow/core';

import '../raiseListenerLimit';
import { replayFixes } from './headlessHunt';
import { parseRecording } from './parseRecording';

/** npm runs scripts in the project's root, and passes the caller's directory as `INIT_CWD`. */
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

async function replayFiles(filePaths: readonly string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run --silent replay -- FILE...');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    try {
      const fixes = await parseRecording(await readFile(resolve(workingDirectory, filePath)));
      const figures = fixes.length > 0 ? await replayFixes(fixes) : EMPTY_TRACK_FIGURES;
      console.log(JSON.stringify({ filePath, ...figures }));
    } catch (error) {
      console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
