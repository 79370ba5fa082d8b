import { FEEDBACK_LIMITS, feedbackSchema } from '@furrow/core';
import { z } from 'zod';

import { i18n } from '../i18n/i18n';
import { createTextSchema } from './textSchema';

export const feedbackFormSchema = z.object({
  topic: feedbackSchema.shape.topic,
  message: createTextSchema(FEEDBACK_LIMITS.messageLength).min(1, {
    error: () => i18n.t('feedback.message.missing'),
  }),
  shouldAttachDiagnostics: z.boolean(),
});
export type FeedbackFormValues = z.infer<typeof feedbackFormSchema>;
