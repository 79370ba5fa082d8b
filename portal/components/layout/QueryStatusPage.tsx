import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { Button } from '../ui/Button';
import { LoadingView } from '../ui/LoadingView';
import { MessagePage } from './MessagePage';
import { PageLayout } from './PageLayout';

/** The page for a `query` that has no data: it is loading, or has failed. */
export function QueryStatusPage({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (!query.isError)
    return (
      <PageLayout>
        <LoadingView />
      </PageLayout>
    );

  return (
    <MessagePage
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={describeError(query.error)}
    >
      <Button onClick={() => query.refetch()}>{t('common.retry')}</Button>
    </MessagePage>
  );
}
