import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GuidanceArticle } from '../../../components/guidance/GuidanceArticle';
import { ARTICLE_IDS } from '../../../components/guidance/guidanceArticles';
import { NotFoundScreen } from '../../../components/layout/NotFoundScreen';

export default function GuidanceArticleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const articleId = ARTICLE_IDS.find((knownId) => knownId === id);
  if (articleId) return <GuidanceArticle key={articleId} articleId={articleId} />;

  return <NotFoundScreen feature="guidance" listHref="/guidance" />;
}
