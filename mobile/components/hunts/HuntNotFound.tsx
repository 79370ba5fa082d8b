import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';

export function HuntNotFound(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MessageScreen
      header={<ScreenHeader />}
      illustration="notFound"
      title={t('hunts.notFound.title')}
      message={t('hunts.notFound.message')}
    >
      <Button label={t('hunts.notFound.action')} onPress={() => router.dismissTo('/history')} />
    </MessageScreen>
  );
}
