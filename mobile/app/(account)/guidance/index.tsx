import { FIND_CATEGORIES } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArticleRow } from '../../../components/guidance/ArticleRow';
import { TOPIC_IDS } from '../../../components/guidance/guidanceArticles';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { FeatureTile } from '../../../components/more/FeatureTile';
import { SettingsSection } from '../../../components/more/SettingsSection';
import { Text } from '../../../components/ui/Text';

export default function GuidanceScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ScrollScreen glowTone="relic" header={<ScreenHeader title={t('guidance.title')} />}>
      <View className="gap-1">
        <Text role="heading" variant="largeTitle">
          {t('guidance.subtitle')}
        </Text>
        <Text className="text-secondary">{t('guidance.introduction')}</Text>
      </View>
      <ArticleRow articleId="safety" />
      <SettingsSection title={t('guidance.byCategory')}>
        <View className="flex-row flex-wrap gap-3">
          {FIND_CATEGORIES.map((category) => (
            <FeatureTile
              key={category}
              icon={category}
              tone={category}
              title={t(`finds.categories.plural.${category}`)}
              status={t(`guidance.articles.${category}.teaser`)}
              onPress={() => router.navigate(`/guidance/${category}`)}
            />
          ))}
        </View>
      </SettingsSection>
      <SettingsSection title={t('guidance.topics')}>
        {TOPIC_IDS.map((topicId) => (
          <ArticleRow key={topicId} articleId={topicId} />
        ))}
      </SettingsSection>
    </ScrollScreen>
  );
}
