import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FindForm } from '../../components/finds/form/FindForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { useFindSavedToast } from '../../hooks/finds/useFindSavedToast';
import { useGoBack } from '../../hooks/useGoBack';
import { useToast } from '../../hooks/useToast';
import type { DraftCommit } from '../../services/finds/draftCommit';
import type { DraftSource } from '../../services/finds/draftSeeds';
import { formatFindLabel } from '../../utils/finds/findTitle';

type SourceParams = Partial<Record<'draftId' | 'flagId' | 'huntId' | 'sameHoleId', string>>;

function useDraftSource(): DraftSource {
  const { draftId, flagId, huntId, sameHoleId } = useLocalSearchParams<SourceParams>();
  // `sameHoleId` is added to the parameters of a saved form, so it takes precedence.
  if (sameHoleId) return { type: 'sameHole', id: sameHoleId };
  if (draftId) return { type: 'draft', id: draftId };
  if (flagId) return { type: 'flag', id: flagId };
  return huntId ? { type: 'hunt', id: huntId } : { type: 'new' };
}

export default function LogFindScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const source = useDraftSource();
  const goBack = useGoBack();
  const showSavedToast = useFindSavedToast();

  function handleSaved(commit: DraftCommit): void {
    showSavedToast(commit);
    goBack();
  }

  function startSameHoleFind({ find }: DraftCommit): void {
    showToast({ message: t('finds.form.saved', { findLabel: formatFindLabel(find) }) });
    router.setParams({ sameHoleId: find.id });
  }

  return (
    <FindForm
      source={source}
      renderHeader={({ findLabel }) => <ScreenHeader leading="close" title={findLabel} />}
      renderSecondaryAction={({ saveFind }) => (
        <Button
          icon="add"
          variant="secondary"
          label={t('finds.sameHole')}
          onPress={() => saveFind(startSameHoleFind)}
        />
      )}
      renderFooter={({ isSaving, saveFind }) => (
        <Button
          label={t('finds.form.saveFind')}
          isLoading={isSaving}
          onPress={() => saveFind(handleSaved)}
        />
      )}
    />
  );
}
