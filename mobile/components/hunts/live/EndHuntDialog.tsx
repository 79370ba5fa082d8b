import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EndHuntDialogProps } from '../../../hooks/hunts/live/useEndHuntDialog';
import { useTimeFormatter } from '../../../hooks/hunts/live/useTimeFormatter';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

type DialogContent = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'message' | 'confirmLabel' | 'onConfirm' | 'alternative' | 'isDestructive'
>;

export function EndHuntDialog({
  request,
  onChoose,
  ...dialogProps
}: EndHuntDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const saveHunt = (): void => onChoose('save');

  function getContent(): DialogContent {
    if (request?.isEmpty) {
      return {
        message: t('hunts.live.end.empty.message'),
        confirmLabel: t('hunts.live.end.empty.confirm'),
        isDestructive: true,
        onConfirm: () => onChoose('discard'),
        alternative: { label: t('hunts.live.end.confirm'), onPress: saveHunt },
      };
    }
    if (request?.departure) {
      const { reason, atMs } = request.departure;
      const time = formatTime(atMs);
      return {
        message: t(`hunts.live.end.${reason}.message`, { time }),
        confirmLabel: t(`hunts.live.end.${reason}.confirm`, { time }),
        onConfirm: () => onChoose('endAtDeparture'),
        alternative: { label: t('hunts.live.end.keepAll'), onPress: saveHunt },
      };
    }
    return {
      message: t('hunts.live.end.message'),
      confirmLabel: t('hunts.live.end.confirm'),
      onConfirm: saveHunt,
    };
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      {...getContent()}
      icon="stop-circle-outline"
      title={t('hunts.live.end.title')}
      cancelLabel={t('hunts.live.end.cancel')}
    />
  );
}
