import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkSender } from '../../../hooks/account/useLinkSender';
import type { LinkRequest } from '../../../services/account/auth/authService';
import { Button } from '../../ui/Button';
import { AddressCard } from './AddressCard';
import { OutcomePage } from './OutcomePage';
import { ProblemNotice } from './ProblemNotice';

interface ConfirmEmailPageProps {
  linkRequest: LinkRequest;
  onBack: () => void;
}

export function ConfirmEmailPage({ linkRequest, onBack }: ConfirmEmailPageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { sendLink, isSending, problem } = useLinkSender(() => {
    onBack();
    router.navigate('/check-mail');
  });

  return (
    <OutcomePage
      illustration="account"
      title={t('account.auth.verify.emailTitle')}
      message={t('account.auth.verify.emailMessage')}
      onBack={onBack}
      details={
        <>
          <AddressCard label={t('account.auth.verify.nextAccount')} address={linkRequest.email} />
          {problem && <ProblemNotice problem={problem} />}
        </>
      }
    >
      <Button
        label={t(`account.auth.${linkRequest.intent}.sendLink`)}
        isLoading={isSending}
        onPress={() => sendLink(linkRequest)}
      />
      <Button label={t('account.auth.verify.backToSignIn')} variant="text" onPress={onBack} />
    </OutcomePage>
  );
}
