import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { MessageScreen } from './MessageScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { errorLog, sessionService } = useServices();
  const [isValidating, setIsValidating] = useState(true);

  useEffect(() => errorLog.logError('Render screen', error), [error, errorLog]);

  // A damaged record that was loaded on its signature would throw again after `retry`.
  useEffect(() => {
    const { account } = sessionService.store.getState();
    Promise.resolve(account?.storageStatus.quarantineInvalidRecords(device.yieldToUi))
      .catch((storageError: unknown) => errorLog.logError('quarantineRecords', storageError))
      .finally(() => setIsValidating(false));
  }, [device, errorLog, sessionService]);

  return (
    <MessageScreen
      illustration="error"
      title={t('navigation.crash.title')}
      message={t('navigation.crash.message')}
    >
      <Button label={t('common.tryAgain')} isLoading={isValidating} onPress={retry} />
    </MessageScreen>
  );
}
