import { hasPosition, MS_PER_HOUR } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { DraftCommit } from '../../services/finds/draftCommit';
import { formatFindLabel } from '../../utils/finds/findTitle';
import { useComplianceToastDetail } from '../compliance/useComplianceToastDetail';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount, useAdapters } from '../useServices';
import { useToast } from '../useToast';

/** Returns a function that confirms a new find. Its Undo reopens the form if details were entered. */
export function useFindSavedToast(): (commit: DraftCommit) => void {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useAdapters();
  const { findDraftService, recordingService } = useAccount();
  const { showToast } = useToast();
  const getComplianceDetail = useComplianceToastDetail();

  const [undoSave] = useAsyncAction(
    'undoSave',
    async (commit: DraftCommit) => {
      const draft = await findDraftService.undoSave(commit);
      const findLabel = formatFindLabel(commit.find);
      if (draft) router.push(`/log-find?draftId=${draft.findId}`);
      else showToast({ kind: 'info', message: t('finds.form.undone', { findLabel }) });
    },
    t('finds.form.undoFailed'),
  );

  /** False for a find that is written up later, whose time the user or its source has set. */
  function shouldOfferHunt({ find }: DraftCommit): boolean {
    const isRecent = clock.getNowMs() - Date.parse(find.createdAt) < MS_PER_HOUR;
    return isRecent && !find.huntId && !recordingService.store.getState().huntId;
  }

  const huntSuggestion = {
    label: t('finds.form.startHunt'),
    onPress: () => router.navigate('/?action=startHunt'),
  };

  return (commit) =>
    showToast({
      message: t(
        hasPosition(commit.find) ? 'finds.form.saved' : 'finds.form.savedWithoutPosition',
        { findLabel: formatFindLabel(commit.find) },
      ),
      action: { label: t('common.undo'), onPress: () => undoSave(commit) },
      detail: getComplianceDetail(commit.find),
      suggestion: shouldOfferHunt(commit) ? huntSuggestion : undefined,
    });
}
