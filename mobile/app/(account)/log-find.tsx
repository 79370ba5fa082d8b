import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FindForm } from '../../components/finds/form/FindForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { useFindSavedToast } from '../../hooks/finds/useFindSavedToast';
import { useGoBack } from '../../hooks/useGoBack';
import type { DraftCommit } from '../../services/finds/draftCommit';
import type { DraftSource } from '../../services/finds/findDraftService';

function useDraftSource(): DraftSource {
  const { draftId, flagId } = useLocalSearchParams<{ draftId?: string; flagId?: string }>();
  if (draftId) return { type: 'draft', id: draftId };
  return flagId ? { type: 'flag', id: flagId } : { type: 'new' };
}

export default function LogFindScreen(): ReactElement {
  const { t } = useTranslation();
  const source = useDraftSource();
  const goBack = useGoBack();
  const showSavedToast = useFindSavedToast();

  function handleSaved(commit: DraftCommit): void {
    showSavedToast(commit);
    goBack();
  }

  return (
    <FindForm
      source={source}
      renderHeader={({ findLabel }) => <ScreenHeader leading="close" title={findLabel} />}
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
