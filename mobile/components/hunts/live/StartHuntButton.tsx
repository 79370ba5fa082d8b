import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocationProblem } from '../../../hooks/location/useLocationProblem';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../../hooks/useServices';
import { getLocationProblem } from '../../../services/location/locationProblem';
import { Button } from '../../ui/Button';

/** Requests the location permission if it is undetermined, and calls `onReady` once it is granted. */
export function StartHuntButton({ onReady }: { onReady: () => void }): ReactElement {
  const { t } = useTranslation();
  const { locationService } = useAccount();
  const problem = useLocationProblem();
  const [requestLocation] = useAsyncAction(
    'requestLocation',
    async () => {
      const access = await locationService.requestWhileInUsePermission();
      if (!getLocationProblem(access)) onReady();
    },
    t('hunts.live.locationActionFailed'),
  );

  return (
    // An opaque background hides the map behind the translucent, disabled `Button`.
    <View className="flex-1 rounded-[33px] bg-surface">
      <Button
        size="field"
        icon="play"
        label={t('hunts.live.start.action')}
        isDisabled={problem !== null && problem !== 'undetermined'}
        onPress={problem === 'undetermined' ? requestLocation : onReady}
      />
    </View>
  );
}
