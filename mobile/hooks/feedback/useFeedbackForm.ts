import type { Diagnostics } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { buildDiagnostics } from '../../services/feedback/buildDiagnostics';
import { playHaptic } from '../../utils/haptics';
import { feedbackFormSchema, type FeedbackFormValues } from '../../validation/feedbackSchemas';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useAccount, useAdapters, useServices } from '../useServices';

interface FeedbackFormState {
  control: Control<FeedbackFormValues>;
  /** Built once, so that the submitted `diagnostics` equal the displayed ones. */
  diagnostics: Diagnostics;
  discardDialogProps: DiscardGuard['dialogProps'];
  isSaving: boolean;
  submitForm: () => void;
}

export function useFeedbackForm(onQueued: (feedbackId: string) => void): FeedbackFormState {
  const { device } = useAdapters();
  const { errorLog } = useServices();
  const { feedbackService } = useAccount();
  const [diagnostics] = useState(() => buildDiagnostics(device, errorLog));
  const { control, handleSubmit } = useForm<FeedbackFormValues>({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { topic: 'problem', message: '', shouldAttachDiagnostics: false },
  });
  const hasMessage = useWatch({ control, name: 'message' }).trim() !== '';
  const discardDialogProps = useDiscardGuard(hasMessage).dialogProps;

  const [saveFeedback, isSaving] = useAsyncAction(
    'enqueueFeedback',
    async ({ shouldAttachDiagnostics, ...fields }: FeedbackFormValues) => {
      const feedbackId = await feedbackService.enqueueFeedback({
        ...fields,
        diagnostics: shouldAttachDiagnostics ? diagnostics : null,
      });
      Keyboard.dismiss();
      playHaptic('success');
      onQueued(feedbackId);
    },
  );

  const submitForm = handleSubmit((values) => saveFeedback(values));
  return { control, diagnostics, discardDialogProps, isSaving, submitForm };
}
