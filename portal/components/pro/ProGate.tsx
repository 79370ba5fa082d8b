import { getProState } from '@furrow/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';

import { accountQuery } from '../../api/authApi';
import { useSessionStore } from '../../store/sessionStore';
import { SessionEndedDialog } from '../auth/SessionEndedDialog';
import { SignInForm } from '../auth/SignInForm';
import { QueryStatusPage } from '../layout/QueryStatusPage';
import { Button } from '../ui/Button';
import { ProOverview } from './ProOverview';

function AccountGate(): ReactElement {
  const { t } = useTranslation();
  const account = useQuery(accountQuery);
  if (!account.data) return <QueryStatusPage query={account} />;

  const proState = getProState(account.data);
  if (proState === 'active') return <Outlet />;

  return (
    <ProOverview title={t(`locked.${proState}.title`)} message={t(`locked.${proState}.message`)}>
      <Button isLoading={account.isFetching} onClick={() => account.refetch()}>
        {t('locked.checkAgain')}
      </Button>
      <p className="text-sm text-secondary [overflow-wrap:anywhere]">
        {t('locked.account', { email: account.data.email ?? '' })}
      </p>
    </ProOverview>
  );
}

/** Shows its child routes to a signed-in Pro user, and the Pro features to anyone else. */
export function ProGate(): ReactElement {
  const { session } = useSessionStore();
  if (!session) {
    return (
      <ProOverview>
        <SignInForm />
      </ProOverview>
    );
  }

  return (
    <>
      {/* The key discards all page state when another user signs in. */}
      <AccountGate key={session.user.id} />
      <SessionEndedDialog />
    </>
  );
}
