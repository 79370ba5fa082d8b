import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '../../store/wearStore';
import { FaceLayout } from '../faces/FaceLayout';
import { FindNumberList } from './FindNumberList';
import { NoticeLayout } from './NoticeLayout';
import { SavedNotice } from './SavedNotice';

export function NoticeFace({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation('wear');

  switch (notice.type) {
    case 'saved':
      return <SavedNotice item={notice.item} />;
    case 'undone':
      return (
        <NoticeLayout
          icon="arrow-undo"
          tone="neutral"
          title={t(`notice.removed.${notice.itemType}`)}
        />
      );
    case 'saveFailed':
      return (
        <NoticeLayout
          icon="alert"
          tone="error"
          title={t(`notice.failed.${notice.message.type}`)}
          detail={t('notice.failedHint')}
        />
      );
    case 'findNumbers':
      return (
        <FaceLayout glowTone="accent">
          <FindNumberList maxRowCount={3} />
        </FaceLayout>
      );
  }
}
