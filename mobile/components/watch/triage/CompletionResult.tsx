import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../../hooks/useGoBack';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { ScrollScreen } from '../../layout/ScrollScreen';
import { Button } from '../../ui/Button';
import { WatchHeadline } from '../WatchHeadline';

interface CompletionResultProps {
  savedCount: number;
  remainingCount: number;
}

export function CompletionResult({
  savedCount,
  remainingCount,
}: CompletionResultProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const hasRemaining = remainingCount > 0;

  function getTitle(): string {
    if (savedCount > 0) return t('watch.triage.completion.savedTitle', { count: savedCount });
    return t(`watch.triage.completion.${hasRemaining ? 'skippedTitle' : 'emptyTitle'}`);
  }

  return (
    <ScrollScreen
      glowTone="flag"
      header={<ScreenHeader leading="close" />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
      contentClassName="justify-center pb-14"
    >
      <WatchHeadline
        tone="flag"
        icon={hasRemaining ? 'time-outline' : 'checkmark-done'}
        title={getTitle()}
        message={
          hasRemaining
            ? t('watch.triage.completion.remaining', { count: remainingCount })
            : t('watch.triage.completion.noneRemaining')
        }
      />
    </ScrollScreen>
  );
}
