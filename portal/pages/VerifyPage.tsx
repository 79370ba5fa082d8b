import { hasApiErrorCode } from '@furrow/core';
import { useMutation } from '@tanstack/react-query';
import { KeyRound, Unlink } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, useSearchParams } from 'react-router';

import { startSession } from '../api/authApi';
import { MessagePage } from '../components/layout/MessagePage';
import { Button, getButtonClasses } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { describeError } from '../i18n/describeError';

/** Some mail scanners run a page's scripts, so only the button consumes the token. */
export function VerifyPage(): ReactElement {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const token = searchParams.get('token');
  const { mutate, error, isPending, isSuccess } = useMutation({ mutationFn: startSession });
  if (!token || isSuccess) return <Navigate to="/" replace />;

  if (hasApiErrorCode(error, 'link_expired', 'link_used', 'link_invalid', 'account_deleted')) {
    return (
      <MessagePage icon={Unlink} title={t('verify.failedTitle')} message={describeError(error)}>
        <Link to="/" className={getButtonClasses()}>
          {t('common.home')}
        </Link>
      </MessagePage>
    );
  }

  return (
    <MessagePage icon={KeyRound} title={t('verify.title')} message={t('verify.message')}>
      <Button isLoading={isPending} onClick={() => mutate(token)}>
        {t('verify.action')}
      </Button>
      {error && <Notice message={describeError(error)} />}
    </MessagePage>
  );
}
