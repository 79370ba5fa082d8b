import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FindForm } from '../../../../components/finds/form/FindForm';
import { ScreenHeader } from '../../../../components/layout/ScreenHeader';
import { Button } from '../../../../components/ui/Button';
import { useComplianceToastDetail } from '../../../../hooks/compliance/useComplianceToastDetail';
import { useGoBack } from '../../../../hooks/useGoBack';
import { useToast } from '../../../../hooks/useToast';
import type { DraftCommit } from '../../../../services/finds/draftCommit';

export default function EditFindScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const getComplianceDetail = useComplianceToastDetail();

  function handleSaved(commit: DraftCommit): void {
    showToast({ message: t('finds.form.changesSaved'), detail: getComplianceDetail(commit.find) });
    goBack();
  }

  return (
    <FindForm
      source={{ type: 'find', id }}
      renderHeader={({ findLabel }) => (
        <ScreenHeader leading="close" title={t('finds.form.editTitle', { findLabel })} />
      )}
      renderFooter={({ isSaving, saveFind }) => (
        <Button
          label={t('finds.form.saveChanges')}
          isLoading={isSaving}
          onPress={() => saveFind(handleSaved)}
        />
      )}
    />
  );
}
