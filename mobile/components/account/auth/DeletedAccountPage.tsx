import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useServices } from '../../../hooks/useServices';
import type { SignInAttempt } from '../../../services/account/auth/authService';
import { formatRestoreDeadline } from '../../../utils/account/authTexts';
import { Button } from '../../ui/Button';
import { OutcomePage } from './OutcomePage';

interface DeletedAccountPageProps {
  attempt: Extract<SignInAttempt, { status: 'accountDeleted' }>;
  onBack: () => void;
}

export function DeletedAccountPage({ attempt, onBack }: DeletedAccountPageProps): ReactElement {
  const { t } = useTranslation();
  const { authService } = useServices();
  const deadline = formatRestoreDeadline(Date.parse(attempt.restorableUntil), useAdapters().clock);

  return (
    <OutcomePage
      illustration="deleted"
      title={t('account.auth.verify.deletedTitle')}
      message={t('account.auth.verify.deletedMessage', { deadline })}
      onBack={onBack}
    >
      <Button
        label={t('account.auth.restore.action')}
        onPress={() => authService.submitProof(attempt.proof, 'restore')}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onBack} />
    </OutcomePage>
  );
}
