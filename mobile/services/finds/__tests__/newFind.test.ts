import { describe, expect, test, vi } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import {
  allowWrites,
  DISTANT_FINDSPOT,
  failWritesTo,
  FINDSPOT,
  getDraft,
  getFinds,
  getFlags,
  openCoinDraft,
  openFlagDraft,
  openNewDraft,
  reportFix,
} from '../../../test-utils/findDrafts';

function waitUntilFixSettles(editor) {
  return vi.waitUntil(() => !editor.store.getState().isWaitingForFix);
}

test('takes the position and time from when the form opened', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app);
  app.adapters.clock.advanceBy(300_000);
  reportFix(app, DISTANT_FINDSPOT);

  const { find } = await editor.saveDraft();

  expect(find).toMatchObject({ ...FINDSPOT, createdAt: '2027-01-02T09:00:00.000Z' });
});

test('stays on the trail during a GPS jump', async () => {
  const app = await createTestApp();
  for (const findspot of [...Array(60).fill(FINDSPOT), DISTANT_FINDSPOT]) {
    app.adapters.clock.advanceBy(1000);
    reportFix(app, findspot);
  }

  expect(getDraft(await openNewDraft(app)).content.findspot.lat).toBe(FINDSPOT.lat);
});

test("reads a weight with the decimal separator of the phone's locale", async () => {
  const app = await createTestApp();
  app.adapters.device.decimalSeparator = ',';
  const editor = await openCoinDraft(app, { weight: '1,250' });

  expect((await editor.saveDraft()).find.weightKg).toBe(0.00125);
});

test('attaches a find to the active hunt', async () => {
  const app = await createTestApp();
  const hunt = await app.account.recordingService.startHunt();
  const editor = await openCoinDraft(app);

  const { find } = await editor.saveDraft();

  expect(find.huntId).toBe(hunt.id);
});

test('saves the same input on a retry after a failed save', async () => {
  const app = await createTestApp();
  const editor = await openCoinDraft(app, { title: 'Groat' });
  failWritesTo(app, /records/);
  await expect(editor.saveDraft()).rejects.toThrow('Cannot write');
  allowWrites(app);

  await editor.saveDraft();

  expect(getFinds(app)).toMatchObject([{ title: 'Groat' }]);
});

describe('without a fix', () => {
  test('saves without a position', async () => {
    const editor = await openNewDraft(await createTestApp());
    await editor.updateFields({ category: 'coin' });

    expect((await editor.saveDraft()).find).toMatchObject({ lat: null, lon: null });
  });

  test('gives a saved find the fix that arrives just after', async () => {
    const app = await createTestApp();
    const editor = await openNewDraft(app);
    await editor.updateFields({ category: 'coin' });
    await editor.saveDraft();

    reportFix(app);

    await expect.poll(() => getFinds(app)).toMatchObject([FINDSPOT]);
  });

  test('saves at a placed pin while the provider stays silent', async () => {
    const editor = await openNewDraft(await createTestApp());
    await editor.updateFields({ category: 'coin' });
    await editor.setFindspot({ lat: 52, lon: -1, accuracyM: null });

    const { find } = await editor.saveDraft();

    expect(find).toMatchObject({ lat: 52, lon: -1, accuracyM: null });
  });

  test('adopts a fix that arrives 28 s later, with a wider accuracy', async () => {
    const app = await createTestApp();
    const editor = await openNewDraft(app);

    app.adapters.clock.advanceBy(28_000);
    reportFix(app);
    await waitUntilFixSettles(editor);

    expect(getDraft(editor).content.findspot).toEqual({ ...FINDSPOT, accuracyM: 43 });
  });

  test('ignores a fix that arrives late', async () => {
    const app = await createTestApp();
    const editor = await openNewDraft(app);

    app.adapters.clock.advanceBy(31_000);
    reportFix(app);
    await waitUntilFixSettles(editor);

    expect(getDraft(editor).content.findspot).toBeNull();
  });

  test('keeps a placed pin when a fix arrives', async () => {
    const app = await createTestApp();
    const editor = await openNewDraft(app);
    await editor.setFindspot({ lat: 52, lon: -1, accuracyM: null });

    reportFix(app);
    await waitUntilFixSettles(editor);

    expect(getDraft(editor).content.findspot).toEqual({ lat: 52, lon: -1, accuracyM: null });
  });
});

describe('find number', () => {
  test('is offered again after a form is closed untouched', async () => {
    const app = await createTestApp();
    app.account.findDraftService.releaseDraft(await openNewDraft(app));

    expect(getDraft(await openNewDraft(app)).findNumber).toBe(1);
  });

  test('is not used up by trash', async () => {
    const app = await createTestApp();
    const editor = await openCoinDraft(app, { category: 'trash' });
    const { find } = await editor.saveDraft();
    app.account.findDraftService.releaseDraft(editor);

    expect([find.findNumber, getDraft(await openNewDraft(app)).findNumber]).toEqual([null, 1]);
  });

  test.each(['saveDraft', 'discardDraft'])('is not reused after %s with input', async (method) => {
    const app = await createTestApp();
    const editor = await openCoinDraft(app);
    await editor[method]();
    app.account.findDraftService.releaseDraft(editor);

    expect(getDraft(await openNewDraft(app)).findNumber).toBe(2);
  });
});

describe('from a flag', () => {
  test('takes the position, time, hunt and note of the flag', async () => {
    const app = await createTestApp();
    const editor = await openFlagDraft(app);
    const [{ huntId }] = getFlags(app);

    const { find } = await editor.saveDraft();

    expect(find).toMatchObject({
      ...FINDSPOT,
      huntId,
      notes: 'Deep signal',
      createdAt: '2027-01-02T09:00:00.000Z',
    });
  });

  test('closes the flag once the find is saved', async () => {
    const app = await createTestApp();
    const editor = await openFlagDraft(app);

    await editor.saveDraft();

    expect(getFlags(app)).toMatchObject([{ outcome: 'find' }]);
  });

  test('keeps the flag open when the save fails', async () => {
    const app = await createTestApp();
    const editor = await openFlagDraft(app);
    failWritesTo(app, /records\/find/);

    await expect(editor.saveDraft()).rejects.toThrow('Cannot write');

    expect(getFlags(app)).toMatchObject([{ outcome: null }]);
  });

  test('keeps the flag open when the draft is discarded', async () => {
    const app = await createTestApp();
    const editor = await openFlagDraft(app);

    await editor.discardDraft();

    expect(getFlags(app)).toMatchObject([{ outcome: null }]);
  });
});
