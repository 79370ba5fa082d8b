import { setImmediate as flushPromises } from 'node:timers/promises';

import { describe, expect, test } from 'vitest';

import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { failEachWrite, WRITE_FAULTS } from '../../__tests__/writeFaults';
import { buildGpx, countRecords, exportZip, importContents, recordOuting } from './importSteps';

async function buildExport() {
  const app = await createTestApp();
  await recordOuting(app);
  return exportZip(app);
}

async function countAfterRestart(previousApp) {
  // Sync retries a failed file deletion only after its backoff.
  await flushPromises();
  previousApp.adapters.clock.advanceBy(60_000);
  const app = await restartTestApp(previousApp);
  await flushPromises();
  return [countRecords(app), app.adapters.fileStore.contentsByPath.size];
}

describe.each([
  ['a GPX file', buildGpx([14, 15]), [3, 2]],
  ['a sheet of two batches', `Item,Field\n${'Groat,Top Field\n'.repeat(101)}`, [102, 0]],
  ['an export', await buildExport(), [5, 2]],
])('%s', (_, contents, recordAndFileCounts) => {
  test.each(WRITE_FAULTS)(
    'is imported wholly or not at all after $name at any write',
    (faultType) =>
      failEachWrite(faultType, async (fault) => {
        const app = await createTestApp();

        await fault.injectInto(app.adapters, (runUserAction) =>
          runUserAction(() => importContents(app, contents)),
        );

        expect([[0, 0], recordAndFileCounts]).toContainEqual(await countAfterRestart(app));
      }),
  );
});

test.each(WRITE_FAULTS)(
  'an import is undone wholly or not at all after $name at any write',
  (faultType) =>
    failEachWrite(faultType, async (fault) => {
      const app = await createTestApp();
      const importId = await importContents(app, buildGpx([14, 15]));

      await fault.injectInto(app.adapters, (runUserAction) =>
        runUserAction(() => app.account.importService.undoImport(importId)),
      );

      expect([
        [0, 0],
        [3, 2],
      ]).toContainEqual(await countAfterRestart(app));
    }),
);
