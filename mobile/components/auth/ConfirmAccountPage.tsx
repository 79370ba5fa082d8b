import type { User } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { getAccountName } from '../../services/auth/authTexts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { AddressCard } from './AddressCard';
import { OutcomePage } from './OutcomePage';

interface ConfirmAccountPageProps {
  nextUser: User;
  onBack: () => void;
}

export function ConfirmAccountPage({ nextUser, onBack }: ConfirmAccountPageProps): ReactElement {
  const { t } = useTranslation();
  const { authService, sessionService } = useServices();
  // Read once, so that the text does not change while the switch signs this user out.
  const [{ user, account }] = useState(sessionService.store.getState);
  const [confirmAttempt, isPending] = useAsyncAction('confirmAttempt', authService.confirmAttempt);
  const hasHunt = Boolean(account?.recordingService.store.getState().huntId);

  return (
    <OutcomePage
      illustration="account"
      title={t(user ? 'auth.verify.switchTitle' : 'auth.verify.confirmTitle')}
      message={
        user
          ? t('auth.verify.switchMessage', { name: getAccountName(user) })
          : t('auth.verify.confirmMessage')
      }
      onBack={onBack}
      details={
        <>
          <AddressCard label={t('auth.verify.nextAccount')} address={getAccountName(nextUser)} />
          {hasHunt && (
            <Notice icon="stop-circle-outline" message={t('auth.verify.switchEndsHunt')} />
          )}
        </>
      }
    >
      <Button
        label={t(user ? 'auth.verify.switch' : 'auth.verify.confirm')}
        isLoading={isPending}
        onPress={confirmAttempt}
      />
      <Button label={t('common.cancel')} variant="text" isDisabled={isPending} onPress={onBack} />
    </OutcomePage>
  );
}
