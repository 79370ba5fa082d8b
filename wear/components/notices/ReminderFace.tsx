import type { WatchReminder } from '@furrow/core';
import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearServices, useWearState } from '../../hooks/useWearServices';
import { EdgeButton } from '../input/EdgeButton';
import type { WearIconName } from '../ui/WearIcon';
import { NoticeMessage } from './NoticeLayout';

const REMINDER_STYLES: Record<WatchReminder['type'], { icon: WearIconName; tone: Tone }> = {
  trailNotRecording: { icon: 'locate', tone: 'warning' },
  stillPaused: { icon: 'pause', tone: 'warning' },
  leftField: { icon: 'car', tone: 'info' },
  longStop: { icon: 'time', tone: 'info' },
  inactive: { icon: 'time', tone: 'info' },
  permissionExpired: { icon: 'document-text', tone: 'error' },
  permissionRevoked: { icon: 'document-text', tone: 'error' },
  permissionDeclined: { icon: 'document-text', tone: 'error' },
  permissionNotStarted: { icon: 'document-text', tone: 'warning' },
  permissionUnanswered: { icon: 'document-text', tone: 'warning' },
  lowBattery: { icon: 'battery-dead', tone: 'error' },
};

const STILL_DETECTING_TYPES: WatchReminder['type'][] = ['leftField', 'longStop', 'inactive'];

export function ReminderFace(): ReactElement | null {
  const { t } = useTranslation('wear');
  const type = useWearState(({ reminder }) => reminder?.type);
  const hasFix = useWearState(({ gpsStatus }) => gpsStatus === 'ready');

  if (!type) return null;

  const textKey = type === 'trailNotRecording' && hasFix ? 'phoneNotRecording' : type;
  return (
    <NoticeMessage
      {...REMINDER_STYLES[type]}
      title={t(`reminder.${textKey}.title`)}
      hint={t(`reminder.${textKey}.hint`)}
    />
  );
}

export function ReminderButton(): ReactElement | null {
  const { t } = useTranslation('wear');
  const { huntService, reminderService } = useWearServices();
  const reminder = useWearState((state) => state.reminder);

  if (!reminder) return null;
  if (reminder.type === 'stillPaused') {
    return <EdgeButton icon="play" label={t('controls.resume')} onPress={huntService.resumeHunt} />;
  }

  return (
    <EdgeButton
      icon="checkmark"
      label={t(STILL_DETECTING_TYPES.includes(reminder.type) ? 'reminder.keepGoing' : 'ok')}
      onPress={() => reminderService.dismissById(reminder.id)}
    />
  );
}
