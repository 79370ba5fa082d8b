import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { DraftEditor } from '../../services/finds/draftEditor';
import type { FindOrigin } from '../../services/finds/findDraft';
import {
  suggestPhotoOrigin,
  suggestTrailPosition,
  type OriginSuggestion,
} from '../../services/finds/originSuggestion';
import { useAccount, useServices } from '../useServices';

interface OriginSuggestionState {
  suggestion: OriginSuggestion | null;
  applySuggestion: () => void;
  /** Sets the draft's origin, and suggests the trail's position at that time. */
  setOrigin: (origin: FindOrigin) => void;
}

export function useOriginSuggestion(editor: DraftEditor): OriginSuggestionState {
  const account = useAccount();
  const { errorLog } = useServices();
  const datedPhoto = useStore(editor.store, (state) => state.datedPhoto);
  const [suggestion, setSuggestion] = useState<OriginSuggestion | null>(null);

  useEffect(() => {
    if (!datedPhoto) return;
    suggestPhotoOrigin(account, editor.store.getState().draft, datedPhoto).then(
      setSuggestion,
      (error: unknown) => errorLog.logError('suggestPhotoOrigin', error),
    );
  }, [account, datedPhoto, editor, errorLog]);

  return {
    suggestion,
    applySuggestion() {
      if (!suggestion) return;
      void editor.setOrigin(suggestion.origin);
      void editor.setFindspot(suggestion.findspot);
      setSuggestion(null);
    },
    setOrigin(origin) {
      void editor.setOrigin(origin);
      suggestTrailPosition(account, origin).then(setSuggestion, (error: unknown) =>
        errorLog.logError('suggestTrailPosition', error),
      );
    },
  };
}
