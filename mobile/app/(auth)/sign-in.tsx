import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthHero } from '../../components/account/auth/AuthHero';
import { DeletionNotice } from '../../components/account/auth/DeletionNotice';
import { OpenHuntNotice } from '../../components/account/auth/OpenHuntNotice';
import { SignInOptions } from '../../components/account/auth/SignInOptions';
import { WelcomeScene } from '../../components/illustrations/FieldScenes';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../hooks/useSession';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useSession();
  const textKey = session.status === 'expired' ? 'account.auth.expired' : 'account.auth.signIn';

  return (
    <ScrollScreen glowTone="accent" contentClassName="pb-0 pt-3">
      <AuthHero
        scene={<WelcomeScene />}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
      {session.status === 'expired' && <OpenHuntNotice account={session.account} />}
      <DeletionNotice />
      <SignInOptions intent="signIn" />
      <Button
        label={t('account.auth.restore.action')}
        variant="text"
        size="compact"
        className="-mt-3"
        onPress={() => router.navigate('/restore')}
      />
    </ScrollScreen>
  );
}
