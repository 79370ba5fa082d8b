import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/useServices';
import { SettingsRow } from '../ui/SettingsRow';

export function FeedbackRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queuedCount = useStore(useAccount().feedbackService.store).queuedFeedback.length;

  return (
    <SettingsRow
      icon="chatbubble-outline"
      label={t('feedback.title')}
      value={queuedCount > 0 ? t('feedback.queuedCount', { count: queuedCount }) : undefined}
      onPress={() => router.navigate('/feedback')}
    />
  );
}
