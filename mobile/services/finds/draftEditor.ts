import { RECORD_LIMITS } from '@furrow/core';
import type { StoreApi } from 'zustand/vanilla';

import type { PickedPhoto } from '../../adapters/photos/photoPicker';
import type { FindFields } from '../../validation/findFields';
import type { DraftCommit } from './draftCommit';
import type { FindDraft, FindOrigin } from './findDraft';
import type { Findspot } from './findspot';

export interface DraftState {
  draft: FindDraft;
  isWaitingForFix: boolean;
  /** Photos that are being resized, and are not yet in the draft. */
  pendingPhotoCount: number;
  /** The first photo with a date in the latest gallery selection. */
  datedPhoto: PickedPhoto | null;
  /** The latest write failed, so the draft is only in memory. */
  hasWriteFailed: boolean;
  /** The draft has been saved or discarded, and ignores further changes. */
  isClosed: boolean;
}

/** One open find form. A change reaches `store` at once, and storage when its promise resolves. */
export interface DraftEditor {
  store: StoreApi<DraftState>;
  /** Writes at most once per `TYPING_WRITE_INTERVAL_MS`, and does not wait for a deferred write. */
  updateFields(changes: Partial<FindFields>): Promise<void>;
  /** Performs the write that `updateFields` has deferred, if there is one. */
  flushDraft(): Promise<void>;
  setFindspot(findspot: Findspot | null): Promise<void>;
  setOrigin(origin: FindOrigin): Promise<void>;
  /** Uses the next fix as the findspot if it is more accurate, unless the user has set the pin or time. */
  adoptFirstFix(): Promise<void>;
  setOpenPhotoSource(source: FindDraft['openPhotoSource']): Promise<void>;
  pickPhotos(): Promise<void>;
  /** Imports as many as fit. Rejects if one fails, after importing the others. */
  addPhotos(sourceUris: readonly string[]): Promise<void>;
  addPickedPhotos(photos: readonly PickedPhoto[]): Promise<void>;
  /** The file is kept until the draft closes, for `restorePhoto`. */
  removePhoto(photoKey: string): Promise<void>;
  /** Can exceed `formPhotoCount`, which limits only additions. */
  restorePhoto(photoKey: string, index: number): Promise<void>;
  /** Waits for pending photos. After a rejection the draft is still open. */
  saveDraft(): Promise<DraftCommit>;
  discardDraft(): Promise<void>;
}

export function getFreePhotoCount({ draft, pendingPhotoCount }: DraftState): number {
  const usedCount = draft.content.photoKeys.length + pendingPhotoCount;
  return Math.max(RECORD_LIMITS.formPhotoCount - usedCount, 0);
}
