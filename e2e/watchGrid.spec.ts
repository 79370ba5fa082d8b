import type { Page } from '@playwright/test';

import { DESKTOP_VIEWPORT, expect, test } from './support/watch';

const RADIUS_DP = 96;
const GRID_OFFSETS_DP = [16, 56, 96, 136, 176];
const GRID_POINTS = GRID_OFFSETS_DP.flatMap((y) => GRID_OFFSETS_DP.map((x) => ({ x, y }))).filter(
  ({ x, y }) => Math.hypot(x - RADIUS_DP, y - RADIUS_DP) < RADIUS_DP,
);
/** One tap on the bottom quarter of a confirmation is Undo itself. */
const POINTS_ABOVE_UNDO = GRID_POINTS.filter(({ y }) => y < 144);
const NOTICE_DURATION_MS = 5000;

const GRID_CASES = [
  {
    title: 'a tap anywhere on the hunt face logs a flag',
    tapCount: 1,
    type: 'flag',
    delayMs: NOTICE_DURATION_MS,
    points: GRID_POINTS,
  },
  {
    title: 'a double tap anywhere on the hunt face logs a find',
    tapCount: 2,
    type: 'find',
    delayMs: NOTICE_DURATION_MS,
    points: GRID_POINTS,
  },
  {
    title: 'a tap above Undo just after a flag logs another',
    tapCount: 1,
    type: 'flag',
    delayMs: 0,
    points: POINTS_ABOVE_UNDO,
  },
  {
    title: 'a double tap anywhere just after a find logs another',
    tapCount: 2,
    type: 'find',
    delayMs: 0,
    points: GRID_POINTS,
  },
] as const;

function getQueuedTypes(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const { outbox } = window.furrowPreview.watch.getServices().store.getState();
    return outbox.entries.map(({ message }) => message.type);
  });
}

test.use({ viewport: DESKTOP_VIEWPORT });

for (const { title, tapCount, type, delayMs, points } of GRID_CASES) {
  test(`watch: ${title}`, async ({ page, preview, watch }) => {
    await watch.startWithHunt();
    await preview.killApp();
    await preview.updateWatch({ watchLinkStatus: 'outOfRange' });
    await watch.logItem(type);

    for (const position of points) {
      await preview.advanceClock(delayMs);
      await watch.display.hover({ position });
      await watch.tapAtPointer(tapCount);
    }

    await expect.poll(() => getQueuedTypes(page)).toEqual([type, ...points.map(() => type)]);
  });
}
