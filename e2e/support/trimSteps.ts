import { offsetPosition } from '@furrow/core';
import { FARM_ORIGIN } from '@furrow/dev/map/farmGrid';
import { simulateForgottenHunt } from '@furrow/dev/simulation/simulateForgottenHunt';
import type { Locator, Page } from '@playwright/test';

import type { PreviewDriver } from './previewDriver';

const FIELD_ORIGIN = offsetPosition(FARM_ORIGIN, { eastM: 30, northM: 20 });

/**
 * In the field from 09:41 to 09:48, and ended at home at 11:57. It has a coin at each of
 * `findMinutes` after its start. Resolves to the hunt's id.
 */
export async function recordForgottenHunt(preview: PreviewDriver, findMinutes: number[] = []) {
  await preview.setGpsSignal('off');
  const account = await preview.getAccount();
  const { id: huntId, startedAt } = await account.evaluate(({ recordingService }) =>
    recordingService.startHunt({ siteName: 'Long Meadow' }),
  );
  const fixes = simulateForgottenHunt(FIELD_ORIGIN, Date.parse(startedAt));
  const findFixes = fixes.filter(({ recordedAtMs }) =>
    findMinutes.includes((recordedAtMs - Date.parse(startedAt)) / 60_000),
  );
  await preview.advanceClock(136 * 60_000);
  await account.evaluate(
    async ({ adapters, findNumberCounter, findService, recordingService }, input) => {
      await recordingService.recordFixes(input.fixes);
      for (const { recordedAtMs, ...position } of input.findFixes) {
        await findService.createFind({
          ...position,
          id: adapters.device.createUuid(),
          huntId: input.huntId,
          findNumber: await findNumberCounter.reserveFindNumber(),
          category: 'coin',
          source: 'phone',
          createdAt: new Date(recordedAtMs).toISOString(),
        });
      }
      await recordingService.endHunt();
    },
    { huntId, fixes, findFixes },
  );
  return huntId;
}

export async function dragHandle(page: Page, handle: Locator, distancePx: number) {
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error('Cannot drag: handle is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distancePx, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
}
