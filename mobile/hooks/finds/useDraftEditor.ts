import { useEffect, useState } from 'react';

import type { DraftEditor } from '../../services/finds/draftEditor';
import type { DraftSource } from '../../services/finds/draftSeeds';
import { useAccount, useServices } from '../useServices';

type DraftResult =
  | { status: 'loading' | 'missing' }
  | { status: 'failed'; retryOpen: () => void }
  | { status: 'open'; editor: DraftEditor };

/** Opens the draft of `initialSource`, which is read once, and releases it on unmount. */
export function useDraftEditor(initialSource: DraftSource): DraftResult {
  const { errorLog } = useServices();
  const { findDraftService } = useAccount();
  const [source] = useState(initialSource);
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<DraftResult>({ status: 'loading' });

  useEffect(() => {
    const editorPromise = findDraftService.openDraft(source).then(
      (editor) => {
        setResult(editor ? { status: 'open', editor } : { status: 'missing' });
        return editor;
      },
      (error: unknown) => {
        errorLog.logError('openDraft', error);
        setResult({ status: 'failed', retryOpen: () => setAttemptCount(attemptCount + 1) });
        return null;
      },
    );
    return () => {
      void editorPromise.then((editor) => editor && findDraftService.releaseDraft(editor));
    };
  }, [attemptCount, errorLog, findDraftService, source]);

  return result;
}
