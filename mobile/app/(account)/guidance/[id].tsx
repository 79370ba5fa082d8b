import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuidanceArticle } from '../../../components/guidance/GuidanceArticle';
import { ARTICLE_IDS } from '../../../components/guidance/guidanceArticles';
import { MessageScreen } from '../../../components/layout/MessageScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { Button } from '../../../components/ui/Button';

export default function GuidanceArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const articleId = ARTICLE_IDS.find((knownId) => knownId === id);
  if (articleId) return <GuidanceArticle key={articleId} articleId={articleId} />;

  return (
    <MessageScreen
      header={<ScreenHeader />}
      illustration="notFound"
      title={t('guidance.notFound.title')}
      message={t('guidance.notFound.message')}
    >
      <Button label={t('guidance.notFound.action')} onPress={() => router.dismissTo('/guidance')} />
    </MessageScreen>
  );
}
