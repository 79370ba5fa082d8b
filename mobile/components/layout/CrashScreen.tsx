import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { MessageScreen } from './MessageScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { errorLog } = useServices();

  useEffect(() => errorLog.logError('Render screen', error), [error, errorLog]);

  return (
    <MessageScreen
      illustration="error"
      title={t('navigation.crash.title')}
      message={t('navigation.crash.message')}
    >
      <Button label={t('common.tryAgain')} onPress={retry} />
    </MessageScreen>
  );
}
