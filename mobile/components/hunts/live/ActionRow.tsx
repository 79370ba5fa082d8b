import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAP_CONTROL_MAX_FONT_SCALE } from '../../../constants/mapCard';
import { useFlagGuidance } from '../../../hooks/flags/useFlagGuidance';
import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { ArrivalActions } from '../../flags/ArrivalActions';
import { MaxFontScaleContext } from '../../ui/Text';
import { HuntActions } from './HuntActions';
import { RecoveryActions } from './RecoveryActions';
import { StartHuntButton } from './StartHuntButton';

interface ActionRowProps {
  huntId: string | null;
  onStartPress: () => void;
  onEndPress: () => void;
}

/** The large buttons above the tab capsule. */
export function ActionRow({ huntId, onStartPress, onEndPress }: ActionRowProps): ReactElement {
  const bottom = useBottomInset();
  const isInterrupted = useRecordingState(({ status }) => status === 'interrupted');
  const { flag, hasArrived } = useFlagGuidance();

  function renderActions(): ReactElement {
    if (flag && hasArrived) return <ArrivalActions flag={flag} />;
    if (!huntId) return <StartHuntButton onReady={onStartPress} />;
    if (isInterrupted) return <RecoveryActions onEndPress={onEndPress} />;
    return <HuntActions huntId={huntId} />;
  }

  return (
    <View className="absolute left-3 right-3 flex-row gap-2" style={{ bottom }}>
      <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
        {renderActions()}
      </MaxFontScaleContext>
    </View>
  );
}
