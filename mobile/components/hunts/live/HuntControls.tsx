import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { useResumeHunt } from '../../../hooks/hunts/live/useResumeHunt';
import { useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../../hooks/useServices';
import { playHaptic } from '../../../utils/haptics';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

export function HuntControls({ onEndPress }: { onEndPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { recordingService } = useAccount();
  const { isNarrow, isWide } = useMapLayout();
  const status = useRecordingState((state) => state.status);
  const [resumeHunt] = useResumeHunt();
  const [pauseHunt] = useAsyncAction('pauseHunt', async () => {
    await recordingService.pauseHunt();
    playHaptic('impact');
  });

  // `RecoveryActions` offers the same choices as large buttons.
  if (status === 'interrupted') return null;

  return (
    <>
      {status === 'paused' ? (
        <IconButton
          icon="play"
          variant="primary"
          label={t('hunts.live.card.resume')}
          onPress={resumeHunt}
        />
      ) : (
        <IconButton
          icon="pause"
          variant="secondary"
          label={t('hunts.live.card.pause')}
          onPress={pauseHunt}
        />
      )}
      {isNarrow ? (
        <IconButton
          icon="stop"
          iconSize={18}
          variant="secondary"
          label={t('hunts.live.end.action')}
          onPress={onEndPress}
        />
      ) : (
        <Button
          variant="secondary"
          size="compact"
          label={t(isWide ? 'hunts.live.end.action' : 'hunts.live.end.shortAction')}
          accessibilityLabel={t('hunts.live.end.action')}
          onPress={onEndPress}
        />
      )}
    </>
  );
}
