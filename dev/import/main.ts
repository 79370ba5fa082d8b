import { open } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import type { PickedFile } from '@furrow/mobile/adapters/filePicker/filePicker';

import '../raiseListenerLimit';
import { buildFailureReport, importFile, type ImportReport } from './importFile';

/** npm runs scripts in the project's root, and passes the caller's directory as `INIT_CWD`. */
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

async function openFile(filePath: string): Promise<PickedFile> {
  const handle = await open(resolve(workingDirectory, filePath));
  return {
    name: basename(filePath),
    sizeBytes: (await handle.stat()).size,
    async readBytes(offsetBytes, lengthBytes) {
      const { buffer, bytesRead } = await handle.read(
        new Uint8Array(lengthBytes),
        0,
        lengthBytes,
        offsetBytes,
      );
      return buffer.subarray(0, bytesRead);
    },
    releaseFile: () => handle.close(),
  };
}

async function importPath(filePath: string): Promise<ImportReport> {
  try {
    const file = await openFile(filePath);
    return await importFile(file, Date.now()).finally(file.releaseFile);
  } catch (error) {
    process.exitCode = 1;
    return buildFailureReport(error);
  }
}

async function importPaths(filePaths: readonly string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run --silent import -- FILE...');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    console.log(JSON.stringify({ filePath, ...(await importPath(filePath)) }));
  }
}

void importPaths(process.argv.slice(2));
