import type { FindCategory } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading } from '../ui/SectionHeading';
import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';

export function CareGuidance({ category }: { category: FindCategory }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View className="gap-1">
      <SectionHeading variant="heading" title={t(`guidance.articles.${category}.title`)} />
      <Text className="mb-2 text-secondary">{t(`guidance.articles.${category}.summary`)}</Text>
      <SettingsRow
        icon="book-outline"
        label={t('guidance.readArticle')}
        onPress={() => router.navigate(`/guidance/${category}`)}
      />
    </View>
  );
}
