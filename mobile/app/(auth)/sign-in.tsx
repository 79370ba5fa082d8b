import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthHero } from '../../components/account/auth/AuthHero';
import { DeletionNotice } from '../../components/account/auth/DeletionNotice';
import { LocalCopyNotice } from '../../components/account/auth/LocalCopyNotice';
import { OpenHuntNotice } from '../../components/account/auth/OpenHuntNotice';
import { SignInOptions } from '../../components/account/auth/SignInOptions';
import { WelcomeScene } from '../../components/illustrations/FieldScenes';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Button } from '../../components/ui/Button';
import { useSignInHeading } from '../../hooks/account/useSignInHeading';
import { useSession } from '../../hooks/useSession';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useSession();
  const { deletionStatus, ...heading } = useSignInHeading();

  return (
    <ScrollScreen glowTone="accent" contentClassName="pb-0 pt-3">
      <AuthHero scene={<WelcomeScene />} {...heading} />
      {session.status === 'expired' && <OpenHuntNotice account={session.account} />}
      {session.account && deletionStatus && (
        <LocalCopyNotice
          userId={session.user.id}
          account={session.account}
          isRestorable={deletionStatus === 'restorable'}
        />
      )}
      <DeletionNotice />
      <SignInOptions intent="signIn" />
      {deletionStatus !== 'purged' && (
        <Button
          label={t('account.auth.restore.action')}
          variant="text"
          size="compact"
          className="-mt-3"
          onPress={() => router.navigate('/restore')}
        />
      )}
    </ScrollScreen>
  );
}
