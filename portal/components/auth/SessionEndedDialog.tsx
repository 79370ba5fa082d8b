import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../store/sessionStore';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { SignInForm } from './SignInForm';

function closeDialog(): void {
  useSessionStore.setState({ refusedToken: null });
}

export function SessionEndedDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { session, refusedToken } = useSessionStore();
  if (session?.sessionToken !== refusedToken) return null;

  return (
    <Dialog
      title={t('signIn.expiredTitle')}
      message={t('signIn.expiredMessage')}
      onClose={closeDialog}
    >
      <SignInForm />
      <Button variant="secondary" onClick={closeDialog}>
        {t('common.cancel')}
      </Button>
    </Dialog>
  );
}
