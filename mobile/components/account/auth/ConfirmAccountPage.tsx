import type { User } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { isPurgedAccountReplaced } from '../../../services/account/auth/authService';
import { getAccountName } from '../../../utils/account/authTexts';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { AddressCard } from './AddressCard';
import { OutcomePage } from './OutcomePage';

interface ConfirmAccountPageProps {
  nextUser: User;
  onBack: () => void;
}

function selectQuestion(user: User | null, nextUser: User): 'confirm' | 'replace' | 'switch' {
  if (!user) return 'confirm';
  return isPurgedAccountReplaced(user, nextUser) ? 'replace' : 'switch';
}

export function ConfirmAccountPage({ nextUser, onBack }: ConfirmAccountPageProps): ReactElement {
  const { t } = useTranslation();
  const { authService, sessionService } = useServices();
  // Read once, because `confirmAttempt` signs `user` out while this page is still visible.
  const [{ user, account }] = useState(sessionService.store.getState);
  const [confirmAttempt, isPending] = useAsyncAction('confirmAttempt', authService.confirmAttempt);
  const question = selectQuestion(user, nextUser);
  const hasHunt = Boolean(account?.recordingService.store.getState().huntId);

  return (
    <OutcomePage
      illustration="account"
      title={t(`account.auth.verify.${question}Title`)}
      message={t(`account.auth.verify.${question}Message`, {
        name: getAccountName(user ?? nextUser),
      })}
      onBack={onBack}
      details={
        <>
          <AddressCard
            label={t('account.auth.verify.nextAccount')}
            address={getAccountName(nextUser)}
          />
          {hasHunt && (
            <Notice icon="stop-circle-outline" message={t('account.auth.verify.switchEndsHunt')} />
          )}
        </>
      }
    >
      <Button
        label={t(`account.auth.verify.${question}`)}
        isLoading={isPending}
        onPress={confirmAttempt}
      />
      <Button label={t('common.cancel')} variant="text" isDisabled={isPending} onPress={onBack} />
    </OutcomePage>
  );
}
