import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { IconButton } from '../ui/IconButton';

export function ShareFindButton({ findId }: { findId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { runProAction } = useProAccess();
  return (
    <IconButton
      icon="share-outline"
      label={t('pdf.records.shareFind')}
      onPress={() => runProAction(() => router.push(`/pdf/records?findId=${findId}`))}
    />
  );
}
