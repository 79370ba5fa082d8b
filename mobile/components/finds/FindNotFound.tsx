import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../hooks/useGoBack';
import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';

export function FindNotFound(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <MessageScreen
      header={<ScreenHeader />}
      illustration="notFound"
      title={t('finds.notFound.title')}
      message={t('finds.notFound.message')}
    >
      <Button label={t('finds.notFound.action')} onPress={goBack} />
    </MessageScreen>
  );
}
