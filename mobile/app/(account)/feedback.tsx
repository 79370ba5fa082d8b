import { useState, type ReactElement } from 'react';

import { FeedbackForm } from '../../components/feedback/FeedbackForm';
import { FeedbackOutcome } from '../../components/feedback/FeedbackOutcome';

export default function FeedbackScreen(): ReactElement {
  const [feedbackId, setFeedbackId] = useState<string | null>(null);
  if (feedbackId) return <FeedbackOutcome feedbackId={feedbackId} />;
  return <FeedbackForm onQueued={setFeedbackId} />;
}
