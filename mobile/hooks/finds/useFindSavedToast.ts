import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { DraftCommit } from '../../services/finds/draftCommit';
import { formatFindLabel } from '../../utils/finds/findTitle';
import { useComplianceToastDetail } from '../compliance/useComplianceToastDetail';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

/** Returns a function that confirms a new find. Its Undo reopens the form if details were entered. */
export function useFindSavedToast(): (commit: DraftCommit) => void {
  const { t } = useTranslation();
  const router = useRouter();
  const { findDraftService } = useAccount();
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

  return (commit) =>
    showToast({
      message: t('finds.form.saved', { findLabel: formatFindLabel(commit.find) }),
      action: { label: t('common.undo'), onPress: () => undoSave(commit) },
      detail: getComplianceDetail(commit.find),
    });
}
