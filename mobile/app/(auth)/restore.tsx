import { RESTORE_PERIOD_DAYS } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthHero } from '../../components/account/auth/AuthHero';
import { SignInOptions } from '../../components/account/auth/SignInOptions';
import { PrivacyScene } from '../../components/illustrations/FieldScenes';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';

export default function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.auth.restore.action')} />}
      glowTone="success"
    >
      <AuthHero
        scene={<PrivacyScene />}
        title={t('account.auth.restore.title')}
        message={t('account.auth.restore.message', { days: RESTORE_PERIOD_DAYS })}
      />
      <SignInOptions intent="restore" />
    </ScrollScreen>
  );
}
