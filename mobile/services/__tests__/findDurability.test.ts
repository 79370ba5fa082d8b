import { describe, expect, test } from 'vitest';

import { createTestApp, restartTestApp } from '../../test-utils/createTestApp';
import {
  getFinds,
  getFlags,
  openCoinDraft,
  openFlagDraft,
  openNewDraft,
  reportFix,
} from '../../test-utils/findDrafts';
import { readMedia } from '../../test-utils/syncedApps';
import { failEachWrite, WRITE_FAULTS } from './writeFaults';

function describeDraft({ content }) {
  return { title: content.fields.title, photoKeys: content.photoKeys };
}

/** Every saved find, and the draft that the app offers to continue. */
function getFindsAndDraft(app) {
  const draft = app.account.findDraftService.recoverDraft();
  const finds = getFinds(app).map(({ title, photoKeys }) => ({ title, photoKeys }));
  return draft ? [...finds, describeDraft(draft)] : finds;
}

function readPhotos(app) {
  const photoKeys = getFindsAndDraft(app).flatMap((find) => find.photoKeys);
  return Promise.all(photoKeys.map((photoKey) => readMedia(app, photoKey)));
}

/** `confirmedFinds` holds the form's content as of its last change that showed no error. */
async function logFindAndRestart(fault) {
  const app = await createTestApp();
  reportFix(app);
  let confirmedFinds = [];
  let editor;
  const actions = [
    () => editor.updateFields({ category: 'coin', title: 'Groat' }),
    () => editor.addPhotos(['file:///obverse.jpg']),
    () => editor.addPhotos(['file:///reverse.jpg']),
    () => editor.saveDraft(),
  ];

  await fault.injectInto(app.adapters, async (runUserAction) => {
    editor = await runUserAction(() => openNewDraft(app));
    for (const action of actions) {
      await runUserAction(action);
      await runUserAction(() => {
        const { draft, hasWriteFailed, isClosed } = editor.store.getState();
        if (isClosed || !hasWriteFailed) confirmedFinds = [describeDraft(draft)];
      });
    }
  });
  return { ...(await restartTestApp(app)), confirmedFinds };
}

async function saveFindWithPhoto(app) {
  const editor = await openCoinDraft(app, { title: 'Groat' });
  await editor.addPhotos(['file:///obverse.jpg']);
  return editor.saveDraft();
}

describe.each(WRITE_FAULTS)('$name at each write', (faultType) => {
  test('keeps a new find once, as a record or as a draft', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await logFindAndRestart(fault);

      expect(getFindsAndDraft(app)).toEqual(app.confirmedFinds);
    }));

  test('keeps the file of each photo of a new find', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await logFindAndRestart(fault);

      expect(await readPhotos(app)).not.toContain(null);
    }));

  test('keeps the file of the old or the new photo when an edit replaces it', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await createTestApp();
      const { find } = await saveFindWithPhoto(app);
      const editor = await app.account.findDraftService.openDraft({ type: 'find', id: find.id });

      await fault.injectInto(app.adapters, async (runUserAction) => {
        await runUserAction(() => editor.removePhoto(find.photoKeys[0]));
        await runUserAction(() => editor.addPhotos(['file:///cleaned.jpg']));
        await runUserAction(editor.saveDraft);
      });

      expect(await readPhotos(await restartTestApp(app))).not.toContain(null);
    }));

  test('keeps either an open flag or the find that it becomes', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await createTestApp();
      const editor = await openFlagDraft(app);

      await fault.injectInto(app.adapters, (runUserAction) => runUserAction(editor.saveDraft));

      const restartedApp = await restartTestApp(app);
      const openFlags = getFlags(restartedApp).filter((flag) => !flag.closedAt);
      expect([...openFlags, ...getFinds(restartedApp)]).toHaveLength(1);
    }));

  test('keeps a find once when its save is undone', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await createTestApp();
      const commit = await saveFindWithPhoto(app);

      await fault.injectInto(app.adapters, (runUserAction) =>
        runUserAction(() => app.account.findDraftService.undoSave(commit)),
      );

      expect(getFindsAndDraft(await restartTestApp(app))).toMatchObject([{ title: 'Groat' }]);
    }));
});
