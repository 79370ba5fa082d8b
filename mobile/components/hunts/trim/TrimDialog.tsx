import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrimDialogState } from '../../../hooks/hunts/trim/useTrimDialog';
import { getHuntTimeRange } from '../../../utils/hunts/huntFigures';
import { describeErasure } from '../../../utils/hunts/trimTexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

/** A pin on the erased trail is either a findspot or the user's home, so the user decides on it. */
export function TrimDialog({ subject, dialogProps, confirmTrim }: TrimDialogState): ReactElement {
  const { t } = useTranslation();
  const count = subject?.eventsOnErasedTrail.length ?? 0;
  const erasure = subject && describeErasure(getHuntTimeRange(subject.hunt), subject.range);
  const keepAction = {
    label: t('hunts.trim.dialog.keepPins', { count }),
    onPress: () => confirmTrim({ shouldErasePins: false }),
  };

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      icon="cut-outline"
      title={t('hunts.trim.dialog.title')}
      message={t('hunts.trim.dialog.message', { count, erasure: erasure ?? '' })}
      confirmLabel={t('hunts.trim.dialog.confirm', { count })}
      alternative={count > 0 ? keepAction : undefined}
      onConfirm={() => confirmTrim({ shouldErasePins: true })}
    />
  );
}
