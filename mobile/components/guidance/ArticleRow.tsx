import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ARTICLES, type ArticleId } from './guidanceArticles';

export function ArticleRow({ articleId }: { articleId: ArticleId }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { icon, tone } = ARTICLES[articleId];

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/guidance/${articleId}`)}
      className="flex-row items-center gap-3 rounded-row bg-surface p-2 pr-3 active:opacity-70"
    >
      <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-xl bg-background">
        <Glow tone={tone} />
        <Icon name={icon} size={24} color={tone} />
      </View>
      <View className="flex-1">
        <Text variant="bodyBold">{t(`guidance.articles.${articleId}.title`)}</Text>
        <Text variant="caption">{t(`guidance.articles.${articleId}.teaser`)}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Pressable>
  );
}
