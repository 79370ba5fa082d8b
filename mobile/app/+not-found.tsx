import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../components/layout/MessageScreen';
import { Button } from '../components/ui/Button';
import { useGoBack } from '../hooks/useGoBack';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <MessageScreen
      illustration="notFound"
      title={t('navigation.notFound.title')}
      message={t('navigation.notFound.message')}
    >
      <Button label={t('navigation.notFound.action')} onPress={goBack} />
    </MessageScreen>
  );
}
