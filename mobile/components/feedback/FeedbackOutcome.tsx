import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useGoBack } from '../../hooks/useGoBack';
import { useAccount } from '../../hooks/useServices';
import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';

export function FeedbackOutcome({ feedbackId }: { feedbackId: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { feedbackService } = useAccount();
  const [hasAttempted, setHasAttempted] = useState(false);
  const isQueued = useStore(feedbackService.store, ({ queuedFeedback }) =>
    queuedFeedback.some(({ id }) => id === feedbackId),
  );
  const queuedOutcome = hasAttempted ? 'queued' : 'sending';
  const outcome = isQueued ? queuedOutcome : 'sent';

  useEffect(() => {
    void feedbackService.sendQueuedFeedback().then(() => setHasAttempted(true));
  }, [feedbackService]);

  return (
    <MessageScreen
      header={<ScreenHeader title={t('feedback.title')} />}
      illustration="mail"
      title={t(`feedback.outcomes.${outcome}.title`)}
      message={t(`feedback.outcomes.${outcome}.message`)}
    >
      <Button label={t('common.done')} onPress={goBack} />
    </MessageScreen>
  );
}
