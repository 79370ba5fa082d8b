import { FLAG_DEFAULTS, formatTimestamp } from '@furrow/core';

import { buildFindInput } from './buildFindInput';

export const FINDSPOT = { lat: 51.972, lon: -1.3925, accuracyM: 4 };
export const DISTANT_FINDSPOT = { lat: 52.152, lon: -1.3925, accuracyM: 3 };

export function reportFix({ adapters, services }, findspot = FINDSPOT) {
  services.locationService.reportFixes([{ ...findspot, recordedAtMs: adapters.clock.getNowMs() }]);
}

export function getDraft(editor) {
  return editor.store.getState().draft;
}

export function getFinds({ account }) {
  return account.stores.find.getState().getAll();
}

export function getFlags({ account }) {
  return account.stores.flag.getState().getAll();
}

export function getPhotoFileKeys({ adapters }) {
  const fileNames = [...adapters.fileStore.contentsByPath.keys()].map((path) =>
    path.split('/').at(-1),
  );
  return fileNames.filter((fileName) => fileName.startsWith('photo-'));
}

export function openNewDraft({ account }) {
  return account.findDraftService.openDraft({ type: 'new' });
}

/** A new find that can be saved: it has a fix and a category. */
export async function openCoinDraft(app, fields = {}) {
  reportFix(app);
  const editor = await openNewDraft(app);
  await editor.updateFields({ category: 'coin', ...fields });
  return editor;
}

export async function openEditDraft({ account }, overrides = {}) {
  const find = await account.findService.createFind(buildFindInput(overrides));
  return account.findDraftService.openDraft({ type: 'find', id: find.id });
}

export function insertFlag({ account, adapters }, overrides = {}) {
  return account.repository.insertRecord('flag', crypto.randomUUID(), {
    ...FLAG_DEFAULTS,
    ...FINDSPOT,
    flagNumber: 1,
    source: 'phone',
    createdAt: formatTimestamp(adapters.clock.getNowMs()),
    utcOffsetMinutes: 0,
    ...overrides,
  });
}

/** A relic made from a flag of the active hunt, ten minutes after the flag was dropped. */
export async function openFlagDraft({ account, adapters }) {
  const hunt = await account.recordingService.startHunt();
  const flag = await insertFlag({ account, adapters }, { huntId: hunt.id, note: 'Deep signal' });
  adapters.clock.advanceBy(600_000);
  const editor = await account.findDraftService.openDraft({ type: 'flag', id: flag.id });
  await editor.updateFields({ category: 'relic' });
  return editor;
}

/** Fails the writes and removals of every key that matches `keyPattern`. */
export function failWritesTo({ adapters }, keyPattern) {
  adapters.keyValueStore.beforeWrite = (key) => {
    if (keyPattern.test(key)) throw new Error(`Cannot write ${key}`);
  };
}

export function allowWrites({ adapters }) {
  adapters.keyValueStore.beforeWrite = () => undefined;
}
