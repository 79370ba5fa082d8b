import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../hooks/useServices';
import { Notice } from '../../ui/Notice';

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
    <Notice
      tone="success"
      icon="navigate-outline"
      title={t('hunts.unfinished.title')}
      message={t('hunts.unfinished.message')}
      action={{ label: t('hunts.unfinished.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
