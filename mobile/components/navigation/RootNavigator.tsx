import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStartup } from '../../hooks/useAppStartup';
import { MessageScreen } from '../layout/MessageScreen';
import { Button } from '../ui/Button';

export function RootNavigator(): ReactElement | null {
  const { t } = useTranslation();
  const { status, isRetrying, retryStartup } = useAppStartup();

  // The splash screen still covers the app.
  if (status === 'loading') return null;

  if (status === 'failed') {
    return (
      <MessageScreen
        illustration="error"
        title={t('navigation.startupFailed.title')}
        message={t('navigation.startupFailed.message')}
      >
        <Button label={t('common.tryAgain')} isLoading={isRetrying} onPress={retryStartup} />
      </MessageScreen>
    );
  }

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signedIn'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
