import { MAGIC_LINK_LIFETIME_MINUTES } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkSender } from '../../../hooks/account/useLinkSender';
import { useGoBack } from '../../../hooks/useGoBack';
import { useToast } from '../../../hooks/useToast';
import type { LinkRequest } from '../../../services/account/auth/authService';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { AddressCard } from './AddressCard';
import { OutcomePage } from './OutcomePage';
import { ProblemNotice } from './ProblemNotice';

export function CheckMailPage({ linkRequest }: { linkRequest: LinkRequest }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const { sendLink, isSending, problem } = useLinkSender(() =>
    showToast({ message: t('account.auth.checkMail.resent') }),
  );

  return (
    <OutcomePage
      illustration="mail"
      title={t('account.auth.checkMail.title')}
      message={t(`account.auth.${linkRequest.intent}.linkSent`, {
        minutes: MAGIC_LINK_LIFETIME_MINUTES,
      })}
      onBack={goBack}
      details={
        <>
          <AddressCard label={t('account.auth.checkMail.sentTo')} address={linkRequest.email} />
          {problem ? (
            <ProblemNotice problem={problem} />
          ) : (
            <Text variant="footnote" className="text-center">
              {t('account.auth.checkMail.hint')}
            </Text>
          )}
        </>
      }
    >
      <Button
        label={t('account.auth.checkMail.resend')}
        variant="secondary"
        isLoading={isSending}
        onPress={() => sendLink(linkRequest)}
      />
      <Button label={t('account.auth.checkMail.changeAddress')} variant="text" onPress={goBack} />
    </OutcomePage>
  );
}
