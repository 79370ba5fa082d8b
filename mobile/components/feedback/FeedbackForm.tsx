import { FEEDBACK_TOPICS } from '@furrow/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedbackForm } from '../../hooks/feedback/useFeedbackForm';
import { ControlledTextField } from '../form/ControlledTextField';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { DiagnosticsPreview } from './DiagnosticsPreview';

export function FeedbackForm({
  onQueued,
}: {
  onQueued: (feedbackId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, diagnostics, discardDialogProps, isSaving, submitForm } =
    useFeedbackForm(onQueued);
  const topicField = useController({ control, name: 'topic' }).field;
  const diagnosticsField = useController({ control, name: 'shouldAttachDiagnostics' }).field;

  return (
    <>
      <ScrollScreen
        header={<ScreenHeader title={t('feedback.title')} />}
        footer={<Button label={t('feedback.send')} isLoading={isSaving} onPress={submitForm} />}
      >
        <SegmentedControl
          options={FEEDBACK_TOPICS.map((value) => ({
            value,
            label: t(`feedback.topics.${value}`),
          }))}
          value={topicField.value}
          onChange={topicField.onChange}
          accessibilityLabel={t('feedback.topic')}
        />
        <ControlledTextField
          multiline
          control={control}
          name="message"
          label={t('feedback.message.label')}
          placeholder={t(`feedback.message.placeholders.${topicField.value}`)}
          hint={t('feedback.message.hint')}
        />
        <SwitchRow
          icon="pulse-outline"
          label={t('feedback.diagnostics.label')}
          hint={t('feedback.diagnostics.hint')}
          isOn={diagnosticsField.value}
          onChange={diagnosticsField.onChange}
        />
        {diagnosticsField.value && <DiagnosticsPreview diagnostics={diagnostics} />}
      </ScrollScreen>
      <DiscardChangesDialog {...discardDialogProps} />
    </>
  );
}
