import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoProgress(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      illustration="noHunts"
      title={t('progress.empty.title')}
      message={t('progress.empty.message')}
      className="pb-8 pt-0"
    >
      <Button label={t('progress.empty.action')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
