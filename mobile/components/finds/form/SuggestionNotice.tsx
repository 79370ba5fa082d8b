import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindUtcOffset } from '../../../hooks/finds/useFindUtcOffset';
import type { FindDraft } from '../../../services/finds/findDraft';
import type { OriginSuggestion } from '../../../services/finds/originSuggestion';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { Notice } from '../../ui/Notice';

interface SuggestionNoticeProps {
  draft: FindDraft;
  suggestion: OriginSuggestion;
  onApply: () => void;
}

export function SuggestionNotice({
  draft,
  suggestion: { kind, origin },
  onApply,
}: SuggestionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const getUtcOffset = useFindUtcOffset(draft);
  const atMs = Date.parse(origin.createdAt);
  const date = formatLocalTime(atMs, getUtcOffset(atMs), 'date');
  const time = formatLocalTime(atMs, getUtcOffset(atMs), 'time');

  return (
    <Notice
      tone="info"
      icon={kind === 'trailPosition' ? 'footsteps-outline' : 'time-outline'}
      message={t(`finds.form.suggestions.${kind}.message`, { date, time })}
      action={{ label: t(`finds.form.suggestions.${kind}.action`), onPress: onApply }}
    />
  );
}
