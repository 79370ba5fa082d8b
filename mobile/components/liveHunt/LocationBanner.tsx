import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationState } from '../../hooks/liveHunt/useLiveState';
import { useLocationProblem } from '../../hooks/liveHunt/useLocationProblem';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount } from '../../hooks/useServices';
import { Notice } from '../ui/Notice';

export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { adapters, locationService } = useAccount();
  const problem = useLocationProblem();
  const canAskAgain = useLocationState(({ access }) => access?.canAskAgain);
  const canPrompt = problem === 'undetermined' || (problem === 'denied' && canAskAgain);
  const [fixProblem] = useAsyncAction(
    'fixLocationProblem',
    () =>
      canPrompt ? locationService.requestWhileInUsePermission() : adapters.device.openSettings(),
    t('liveHunt.locationActionFailed'),
  );
  if (!problem) return null;

  return (
    <Notice
      icon="location-outline"
      tone={problem === 'undetermined' ? 'info' : 'warning'}
      title={t(`liveHunt.banners.${problem}.title`)}
      message={t(`liveHunt.banners.${problem}.message`)}
      action={{
        label: t(canPrompt ? 'liveHunt.allowLocation' : 'common.openSettings'),
        onPress: fixProblem,
      }}
    />
  );
}
