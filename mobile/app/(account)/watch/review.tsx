import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ReviewList } from '../../../components/watch/triage/ReviewList';
import { ReviewOverlays } from '../../../components/watch/triage/ReviewOverlays';
import { useWatchReview } from '../../../hooks/watch/useWatchReview';

export default function ReviewWatchItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const review = useWatchReview();

  return (
    <Screen header={<ScreenHeader title={t('watch.triage.review.title')} />}>
      <ReviewList review={review} />
      <ReviewOverlays review={review} />
    </Screen>
  );
}
