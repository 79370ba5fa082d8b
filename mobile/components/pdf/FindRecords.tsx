import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindRecords } from '../../hooks/pdf/useFindRecords';
import { createMeasureFormatters } from '../../utils/measureFormatters';
import { buildFindRecords } from '../../utils/pdf/findRecords';
import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { FilterChips } from '../ui/FilterChips';
import { PdfPreview } from './PdfPreview';

/** Finds are recorded in metric units, whichever the user prefers. */
const FORMATTERS = createMeasureFormatters('metric');

export function FindRecords({
  findId,
  siteId,
}: {
  findId?: string;
  siteId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const records = useFindRecords({ findId, siteId });
  const [scope, setScope] = useState<'single' | 'all'>(findId ? 'single' : 'all');
  const document = useMemo(
    () =>
      buildFindRecords(
        records.filter(({ find }) => scope === 'all' || find.id === findId),
        FORMATTERS,
      ),
    [findId, records, scope],
  );
  const title = t('pdf.records.title');

  if (records.length === 0) {
    return (
      <MessageScreen
        header={<ScreenHeader title={title} />}
        illustration="noFinds"
        title={t('pdf.records.emptyTitle')}
        message={t('pdf.records.emptyMessage')}
      />
    );
  }
  return (
    <PdfPreview title={title} document={document} privacyNote={t('pdf.records.privacy')}>
      {findId !== undefined && records.length > 1 && (
        <FilterChips
          accessibilityLabel={t('pdf.records.scope')}
          options={[
            { value: 'single', label: t('pdf.records.single') },
            { value: 'all', label: t('pdf.records.group', { count: records.length }) },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
    </PdfPreview>
  );
}
