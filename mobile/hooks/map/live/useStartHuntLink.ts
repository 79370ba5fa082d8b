import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocationProblem } from '../../../services/location/locationProblem';
import { useAsyncAction } from '../../useAsyncAction';
import { useAccount } from '../../useServices';

type LinkParams = { action?: string };

/** Calls `onReady` for the route `/?action=startHunt`, if a hunt can start. */
export function useStartHuntLink(onReady: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams(params: LinkParams): void }>();
  const { action } = useLocalSearchParams<LinkParams>();
  const { locationService, recordingService } = useAccount();
  const [requestStart] = useAsyncAction(
    'requestLocation',
    async () => {
      const access = await locationService.requestWhileInUsePermission();
      if (!getLocationProblem(access) && !recordingService.store.getState().huntId) onReady();
    },
    t('hunts.live.locationActionFailed'),
  );

  const handleLink = useEffectEvent(() => {
    navigation.setParams({ action: undefined });
    void requestStart();
  });

  useEffect(() => {
    if (action === 'startHunt') handleLink();
  }, [action]);
}
