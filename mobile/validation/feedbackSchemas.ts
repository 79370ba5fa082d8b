import { FEEDBACK_LIMITS, feedbackSchema } from '@furrow/core';
import { z } from 'zod';

import { i18n } from '../i18n/i18n';
import { formatNumber } from '../utils/measureFormatters';

const { messageLength } = FEEDBACK_LIMITS;

export const feedbackFormSchema = z.object({
  topic: feedbackSchema.shape.topic,
  message: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('feedback.message.missing') })
    .max(messageLength, {
      error: () => i18n.t('hunts.form.tooLong', { maxLength: formatNumber(messageLength) }),
    }),
  shouldAttachDiagnostics: z.boolean(),
});
export type FeedbackFormValues = z.infer<typeof feedbackFormSchema>;
