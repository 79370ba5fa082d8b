import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationState } from '../../../hooks/hunts/live/useLiveState';
import { useLocationProblem } from '../../../hooks/location/useLocationProblem';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount, useAdapters } from '../../../hooks/useServices';
import { Notice } from '../../ui/Notice';

export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { locationService } = useAccount();
  const problem = useLocationProblem();
  const canAskAgain = useLocationState(({ access }) => access?.canAskAgain);
  const canPrompt = problem === 'undetermined' || (problem === 'denied' && canAskAgain);
  const [fixProblem] = useAsyncAction(
    'fixLocationProblem',
    () => (canPrompt ? locationService.requestWhileInUsePermission() : device.openSettings()),
    t('hunts.live.locationActionFailed'),
  );
  if (!problem) return null;

  return (
    <Notice
      icon="location-outline"
      tone={problem === 'undetermined' ? 'info' : 'warning'}
      title={t(`hunts.live.banners.${problem}.title`)}
      message={t(`hunts.live.banners.${problem}.message`)}
      action={{
        label: t(canPrompt ? 'hunts.live.allowLocation' : 'common.openSettings'),
        onPress: fixProblem,
      }}
    />
  );
}
