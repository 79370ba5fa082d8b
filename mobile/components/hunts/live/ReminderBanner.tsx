import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { useResumeHunt } from '../../../hooks/hunts/live/useResumeHunt';
import { useTimeFormatter } from '../../../hooks/hunts/live/useTimeFormatter';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../../hooks/useServices';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Asks whether the user forgot to end or to resume the hunt. */
export function ReminderBanner({ onEndPress }: { onEndPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const { recordingService } = useAccount();
  const reminder = useRecordingState((state) => state.reminder);
  const departure = useRecordingState((state) => state.departure);
  const [resumeHunt] = useResumeHunt();
  const [dismissReminder] = useAsyncAction('dismissReminder', recordingService.dismissReminder);
  if (!reminder || reminder === 'notRecording' || reminder === 'notSaving') return null;

  const isPaused = reminder === 'stillPaused';
  return (
    <Notice
      icon="help-circle-outline"
      title={t(`hunts.recording.reminders.${reminder}.title`)}
      message={t(`hunts.live.reminders.${reminder}`, {
        time: departure ? formatTime(departure.atMs) : '',
      })}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="compact"
          label={t(isPaused ? 'hunts.live.card.shortResume' : 'hunts.live.reminders.finish')}
          onPress={isPaused ? resumeHunt : onEndPress}
        />
        <Button
          size="compact"
          variant="secondary"
          label={t(isPaused ? 'hunts.live.reminders.stayPaused' : 'hunts.live.reminders.keepGoing')}
          onPress={dismissReminder}
        />
      </View>
    </Notice>
  );
}
