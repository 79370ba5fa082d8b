import { MapPinOff, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { MessagePage } from '../components/layout/MessagePage';
import { Button, getButtonClasses } from '../components/ui/Button';

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessagePage icon={MapPinOff} title={t('notFound.title')} message={t('notFound.message')}>
      <Link to="/" className={getButtonClasses()}>
        {t('common.home')}
      </Link>
    </MessagePage>
  );
}

export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessagePage icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
      <Button onClick={() => location.reload()}>{t('crash.reload')}</Button>
    </MessagePage>
  );
}
