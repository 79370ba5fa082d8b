import { DATE_ORDERS, parseDateText, type TableFormat } from '@furrow/core/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFlow } from '../../../hooks/import/useImportFlow';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { SettingsSection } from '../../more/SettingsSection';
import { OptionList } from '../../ui/OptionList';

/** Displayed unless the column itself settles the order. */
export function DateOrderQuestion({
  format,
  flow,
}: {
  format: TableFormat;
  flow: ImportFlow;
}): ReactElement | null {
  const { t } = useTranslation();
  const { ambiguousDate, dateOrder } = format;
  if (ambiguousDate === null || (dateOrder && !flow.choices.dateOrder)) return null;

  const question = t('import.dates.orderQuestion', { value: ambiguousDate });
  const options = DATE_ORDERS.map((order) => ({
    value: order,
    label: formatLocalTime(parseDateText(ambiguousDate, order)?.localMs ?? 0, 0, 'date'),
    hint: t(`import.dates.orderHints.${order}`),
  }));
  return (
    <SettingsSection title={question}>
      <OptionList
        accessibilityLabel={question}
        options={options}
        value={flow.choices.dateOrder ?? null}
        onChange={(order) => flow.changeChoices({ dateOrder: order })}
      />
    </SettingsSection>
  );
}
