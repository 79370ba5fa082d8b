import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureTile } from '../more/FeatureTile';

export function GuidanceTile(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <FeatureTile
      icon="book-outline"
      tone="relic"
      title={t('guidance.title')}
      status={t('guidance.subtitle')}
      onPress={() => router.navigate('/guidance')}
    />
  );
}
