import { getLocalDayIndex } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFindUtcOffset } from '../../../hooks/finds/useFindUtcOffset';
import { useOriginName } from '../../../hooks/finds/useOriginName';
import { useAdapters } from '../../../hooks/useServices';
import { getDraftOrigin, type FindDraft, type FindOrigin } from '../../../services/finds/findDraft';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { DetailRow } from '../../ui/DetailRow';
import { OriginSheet } from './OriginSheet';

interface OriginFieldProps {
  draft: FindDraft;
  onChange: (origin: FindOrigin) => void;
}

/** Shows the time, hunt and site of `draft`, and opens their sheet. */
export function OriginField({ draft, onChange }: OriginFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const [isEditing, setIsEditing] = useState(false);
  const origin = getDraftOrigin(draft);
  const originName = useOriginName(origin);
  const atMs = Date.parse(origin.createdAt);
  const utcOffsetMinutes = useFindUtcOffset(draft)(atMs);
  const isToday =
    getLocalDayIndex(atMs, utcOffsetMinutes) ===
    getLocalDayIndex(clock.getNowMs(), utcOffsetMinutes);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  return (
    <>
      <DetailRow
        icon="time-outline"
        label={originName ?? t('finds.form.origin.noHunt')}
        value={
          isToday
            ? t('finds.form.origin.today', {
                time: formatLocalTime(atMs, utcOffsetMinutes, 'time'),
              })
            : formatLocalTime(atMs, utcOffsetMinutes, 'dateTime')
        }
        onPress={openSheet}
      />
      {isEditing && (
        <OriginSheet draft={draft} onConfirm={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
