import type { Find } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useComplianceToastDetail } from '../../../hooks/compliance/useComplianceToastDetail';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useToast } from '../../../hooks/useToast';
import type { DraftCommit } from '../../../services/finds/draftCommit';
import { formatFindLabel } from '../../../utils/finds/findTitle';
import { joinCaption } from '../../../utils/measureFormatters';
import { FindForm } from '../../finds/form/FindForm';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { SettingsRow } from '../../ui/SettingsRow';
import { QuickFindCard } from './QuickFindCard';

interface CompletionStepProps {
  find: Find;
  stepNumber: number;
  stepCount: number;
  /** Called after a save or a skip. */
  onNext: () => void;
  /** Call `discardDraft` once the find is deleted, as a draft outlives its find. */
  onDiscard: (discardDraft: () => Promise<void>) => void;
}

export function CompletionStep({
  find,
  stepNumber,
  stepCount,
  onNext,
  onDiscard,
}: CompletionStepProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getComplianceDetail = useComplianceToastDetail();
  const [previousCheck, setPreviousCheck] = useState<{ label: string; onPress: () => void }>();
  const title = t('watch.triage.completion.step', { stepNumber, stepCount });
  const saveAction = stepNumber === stepCount ? 'saveAndFinish' : 'saveAndContinue';
  const saveLabel = t(`watch.triage.completion.${saveAction}`);
  const isLargeText = useIsLargeText();
  const findLabel = formatFindLabel(find);
  const discardLabel = t('watch.triage.discard.label.find', { findLabel });

  function handleSaved(commit: DraftCommit): void {
    const detail = getComplianceDetail(commit.find);
    const message = t('finds.form.saved', { findLabel });
    // Before the last step, a toast would cover the next find and its header.
    if (detail && stepNumber === stepCount) showToast({ message, detail });
    setPreviousCheck(
      detail && { label: joinCaption([message, detail.title]), onPress: detail.onPress },
    );
    onNext();
  }

  return (
    <FindForm
      source={{ type: 'find', id: find.id }}
      renderHeader={({ discardDraft }) => (
        <>
          <ScreenHeader
            leading="close"
            title={title}
            trailing={
              <IconButton
                icon="trash-outline"
                label={discardLabel}
                onPress={() => onDiscard(discardDraft)}
              />
            }
          />
          <View className="px-4 pb-3">
            <ProgressBar
              fraction={stepNumber / stepCount}
              color="flag"
              accessibilityLabel={title}
            />
          </View>
        </>
      )}
      renderFooter={({ isSaving, saveFind, leaveForm }) => (
        <View className="flex-row gap-2">
          <Button
            label={t('watch.triage.completion.skip')}
            variant="secondary"
            isDisabled={isSaving}
            onPress={() => leaveForm(onNext)}
            className="min-w-24"
          />
          <Button
            label={isLargeText ? t('common.save') : saveLabel}
            accessibilityLabel={saveLabel}
            isLoading={isSaving}
            onPress={() => saveFind(handleSaved)}
            className="flex-1"
          />
        </View>
      )}
    >
      {previousCheck && <SettingsRow icon="information-circle-outline" {...previousCheck} />}
      <QuickFindCard find={find} />
    </FindForm>
  );
}
