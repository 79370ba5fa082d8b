import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearState } from '../../hooks/useWearServices';
import { NoticeMessage } from './NoticeLayout';
import { SavedFace } from './SavedFace';

export function NoticeFace(): ReactElement | null {
  const { t } = useTranslation('wear');
  const notice = useWearState((state) => state.notice);

  if (!notice) return null;

  switch (notice.type) {
    case 'saved':
      return <SavedFace notice={notice} />;
    case 'flagClosed': {
      const title = t('notice.flagClosed', { number: notice.flag.flagNumber });
      return <NoticeMessage icon="checkmark" tone="flag" title={title} />;
    }
    case 'flagReopened': {
      const title = t('notice.flagReopened', { number: notice.flag.flagNumber });
      return <NoticeMessage icon="flag" tone="flag" title={title} buttonCount={0} />;
    }
    case 'removing': {
      const title = t(`notice.removing.${notice.undo.itemType}`);
      const hint = t('notice.removingHint');
      return <NoticeMessage icon="time" tone="neutral" title={title} hint={hint} buttonCount={0} />;
    }
    case 'removed': {
      const title = t(`notice.removed.${notice.undo.itemType}`);
      return <NoticeMessage icon="arrow-undo" tone="neutral" title={title} buttonCount={0} />;
    }
    case 'kept': {
      const title = t(`notice.kept.${notice.undo.itemType}`);
      return <NoticeMessage icon="pencil" tone="info" title={title} hint={t('notice.keptHint')} />;
    }
    case 'saveFailed': {
      const title = t(`notice.failed.${notice.subject}`);
      return (
        <NoticeMessage icon="alert" tone="error" title={title} hint={t('notice.failedHint')} />
      );
    }
    case 'noHunt':
      return (
        <NoticeMessage
          icon="alert"
          tone="warning"
          title={t('notice.noHunt')}
          hint={t('notice.noHuntHint')}
        />
      );
  }
}
