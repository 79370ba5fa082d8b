import { SAMPLE_OLD_MAP_BOUNDS } from '@furrow/dev/sampleData/sampleOldMap';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  dragBy,
  followMailedLink,
  openSampleEditor,
  requestLink,
  revokePortalSession,
  type PortalUser,
} from './support/portalSteps';

async function saveOverlay(page: Page) {
  await page.getByRole('button', { name: 'Save overlay' }).click();
  await page.getByRole('heading', { name: 'Your overlays' }).waitFor();
}

/** For each stored corner, whether it lies east of where it started. */
async function getEastwardMoves(user: PortalUser) {
  const [overlay] = await user.listOverlays();
  return SAMPLE_OLD_MAP_BOUNDS.map(
    ([lon], index) => Number(overlay?.bounds[index]?.[0]) > lon + 1e-7,
  );
}

test('dragging a corner moves only that corner', async ({ page }) => {
  const user = await openSampleEditor(page);

  await dragBy(page.getByRole('button', { name: 'Bottom left corner' }), 30, 0);
  await saveOverlay(page);

  expect(await getEastwardMoves(user)).toEqual([false, false, false, true]);
});

test('dragging the image moves every corner', async ({ page }) => {
  const user = await openSampleEditor(page);

  await page.mouse.move(110, 300);
  await page.mouse.down();
  await page.mouse.move(140, 300);
  await page.mouse.up();
  await saveOverlay(page);

  expect(await getEastwardMoves(user)).toEqual([true, true, true, true]);
});

test('an arrow key moves the focused corner', async ({ page }) => {
  const user = await openSampleEditor(page);

  await page.getByRole('button', { name: 'Top right corner' }).press('ArrowRight');
  await saveOverlay(page);

  expect(await getEastwardMoves(user)).toEqual([false, true, false, false]);
});

test('Undo takes back the whole of the last drag', async ({ page }) => {
  const user = await openSampleEditor(page);
  await dragBy(page.getByRole('button', { name: 'Top left corner' }), 30, 0);
  await dragBy(page.getByRole('button', { name: 'Move image' }), 30, 0);

  await page.getByRole('button', { name: 'Undo the last move' }).click();
  await saveOverlay(page);

  expect(await getEastwardMoves(user)).toEqual([true, false, false, false]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger drags a corner without panning the map', async ({ context, page }) => {
    await openSampleEditor(page);
    const getCornerBox = (name: string) => page.getByRole('button', { name }).boundingBox();
    const otherCornerBox = await getCornerBox('Top right corner');
    const { x = 0, y = 0 } = (await getCornerBox('Top left corner')) ?? {};
    const session = await context.newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + 24, y: y + 24 }],
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + 64, y: y + 24 }],
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect
      .poll(async () => (await getCornerBox('Top left corner'))?.x)
      .toBeCloseTo(x + 40, 0);
    expect((await getCornerBox('Top right corner'))?.x).toBeCloseTo(Number(otherCornerBox?.x), 0);
  });
});

test("the browser's Back button asks before it discards a change", async ({ page }) => {
  await openSampleEditor(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Enclosure map');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Enclosure map');
});

test('closing the tab asks before it discards a change', async ({ page }) => {
  await openSampleEditor(page);
  await dragBy(page.getByRole('button', { name: 'Move image' }), 30, 0);
  const dialog = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});

test('a change outlives the end of the session', async ({ context, page }) => {
  const user = await openSampleEditor(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Enclosure map');
  await revokePortalSession(page);
  await page.getByRole('button', { name: 'Save overlay' }).click();

  await requestLink(page, user.email);
  await followMailedLink(await context.newPage(), user);
  await saveOverlay(page);

  expect(await user.listOverlays()).toMatchObject([{ name: 'Enclosure map' }]);
});

test('a save sends only the changed field', async ({ page }) => {
  await openSampleEditor(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Enclosure map');
  const patchRequest = page.waitForRequest((request) => request.method() === 'PATCH');

  await saveOverlay(page);

  expect((await patchRequest).postDataJSON()).toEqual({ name: 'Enclosure map' });
});

test('no page breaks the content security policy', async ({ page }) => {
  const violations: string[] = [];
  await page.exposeFunction('reportViolation', (violation: string) => violations.push(violation));
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => reportViolation(event.blockedURI))",
  );

  await openSampleEditor(page);

  expect(violations).toEqual([]);
});
