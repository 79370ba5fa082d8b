import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '../../../hooks/useServices';

/** On mount, returns the user to a find form that was open when the app was killed. */
export function DraftRecovery(): null {
  const router = useRouter();
  const { findDraftService } = useAccount();

  useEffect(() => {
    const draft = findDraftService.recoverDraft();
    if (!draft) return;
    const { mode, findId } = draft;
    router.navigate(mode === 'edit' ? `/find/${findId}/edit` : `/log-find?draftId=${findId}`);
  }, [findDraftService, router]);

  return null;
}
