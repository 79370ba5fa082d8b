import type { AccountContext } from '../accountContext';
import { openAccountState, type AccountStates } from '../storage/storedState';

type BoundaryDraft = AccountStates['boundaryDrafts'][string];

export interface BoundaryDrafts {
  getBoundaryDraft(path: string): BoundaryDraft | undefined;
  /** A null `draft` deletes the stored one. */
  saveBoundaryDraft(path: string, draft: BoundaryDraft | null): Promise<void>;
}

export async function openBoundaryDrafts(context: AccountContext): Promise<BoundaryDrafts> {
  const { store, updateState } = await openAccountState(context, 'boundaryDrafts');
  return {
    getBoundaryDraft: (path) => store.getState()[path],
    async saveBoundaryDraft(path, draft) {
      // The editor still holds the drawing, so a failure is only logged.
      await updateState((drafts) => {
        const { [path]: previousDraft, ...otherDrafts } = drafts;
        if (draft) return { ...otherDrafts, [path]: draft };
        return previousDraft ? otherDrafts : drafts;
      }).catch((error: unknown) => context.errorLog.logError('saveBoundaryDraft', error));
    },
  };
}
