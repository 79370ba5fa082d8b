import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceLink } from '../compliance/SourceLink';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { SettingsSection } from '../more/SettingsSection';
import { GlowCard } from '../ui/GlowCard';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { AdviceSections } from './AdviceSections';
import { ArticleRow } from './ArticleRow';
import { ARTICLES, type ArticleId } from './guidanceArticles';
import { GUIDANCE_SOURCES } from './guidanceSources';
import { MetalList } from './MetalList';

export function GuidanceArticle({ articleId }: { articleId: ArticleId }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, metals, relatedIds, sourceIds } = ARTICLES[articleId];

  return (
    <ScrollScreen
      glowTone={tone}
      header={<ScreenHeader title={t('guidance.title')} />}
      contentClassName="gap-3"
    >
      <View className="gap-2 pb-2">
        <GlowCard tone={tone} className="mb-2 h-20 w-20 items-center justify-center p-0">
          <Icon name={icon} size={40} color={tone} />
        </GlowCard>
        <Text role="heading" variant="largeTitle">
          {t(`guidance.articles.${articleId}.title`)}
        </Text>
        <Text className="text-secondary">{t(`guidance.articles.${articleId}.summary`)}</Text>
      </View>
      <AdviceSections articleId={articleId} />
      {metals.length > 0 && (
        <SettingsSection title={t('guidance.byMetal')}>
          <MetalList metals={metals} />
        </SettingsSection>
      )}
      <SettingsSection title={t('guidance.related')}>
        {relatedIds.map((relatedId) => (
          <ArticleRow key={relatedId} articleId={relatedId} />
        ))}
      </SettingsSection>
      <SettingsSection title={t('guidance.sources')}>
        <View>
          {sourceIds.map((sourceId) => (
            <SourceLink key={sourceId} {...GUIDANCE_SOURCES[sourceId]} />
          ))}
        </View>
      </SettingsSection>
    </ScrollScreen>
  );
}
