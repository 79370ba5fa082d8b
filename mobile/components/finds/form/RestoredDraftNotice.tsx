import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../hooks/useServices';
import type { FindDraft } from '../../../services/finds/findDraft';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { Notice } from '../../ui/Notice';

export function RestoredDraftNotice({ draft }: { draft: FindDraft }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(Date.parse(draft.createdAt));
  const dateTime = formatLocalTime(draft.createdAt, utcOffsetMinutes, 'dateTime');

  return (
    <Notice
      tone="info"
      icon="time-outline"
      title={t(`finds.form.restored.${draft.mode}Title`)}
      message={t(`finds.form.restored.${draft.mode}Message`, { dateTime })}
    />
  );
}
