import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../hooks/useServices';
import { Notice } from '../../ui/Notice';
import { SettingsRow } from '../../ui/SettingsRow';

export function UnfinishedHuntNotice({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { deviceId } = useAccount();

  if (hunt.recordingDeviceId !== deviceId) {
    return (
      <Notice
        tone="info"
        icon="phone-portrait-outline"
        title={t('hunts.unfinished.otherDeviceTitle')}
        message={t('hunts.unfinished.otherDeviceMessage')}
      />
    );
  }
  return (
    <SettingsRow
      icon="navigate-outline"
      label={t('hunts.unfinished.title')}
      hint={t('hunts.unfinished.hint')}
      onPress={() => router.dismissTo('/')}
    />
  );
}
