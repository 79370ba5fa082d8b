import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearServices, useWearState } from '../../hooks/useWearServices';
import { EdgeButton } from '../ui/EdgeButton';

/** The bottom edge always holds a button, so a press that just misses Undo's 5 s logs nothing. */
export function FaceAction({ onShowControls }: { onShowControls(): void }): ReactElement {
  const { t } = useTranslation('wear');
  const { undoLastItem, retryFailedSave } = useWearServices().itemService;
  const noticeType = useWearState(({ notice }) => notice?.type);

  if (noticeType === 'saved') {
    return <EdgeButton icon="arrow-undo" label={t('notice.undo')} onPress={undoLastItem} />;
  }
  if (noticeType === 'saveFailed') {
    return <EdgeButton icon="refresh" label={t('notice.retry')} onPress={retryFailedSave} />;
  }
  return (
    <EdgeButton
      isSubtle
      icon="ellipsis-horizontal"
      label={t('controls.open')}
      onPress={onShowControls}
    />
  );
}
