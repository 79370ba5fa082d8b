import type { ColumnField, TableFormat } from '@furrow/core/import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFlow } from '../../../hooks/import/useImportFlow';
import { i18n } from '../../../i18n/i18n';
import { SettingsSection } from '../../more/SettingsSection';
import { SettingsRow } from '../../ui/SettingsRow';
import { ColumnSheet, FIELD_ICONS } from './ColumnSheet';

function describeField(
  columnField: ColumnField,
  { ambiguousDate, dateOrder, units }: TableFormat,
): string {
  const field = i18n.t(`import.columns.fields.${columnField}`);
  if (columnField === 'depth' || columnField === 'weight') {
    const detail = i18n.t(`import.columns.units.${units[columnField].unit}`);
    return units[columnField].factor === 1
      ? i18n.t('import.columns.withDetail', { field, detail })
      : field;
  }
  if (columnField !== 'date' || !dateOrder || !ambiguousDate) return field;
  return i18n.t('import.columns.withDetail', {
    field,
    detail: i18n.t(`import.columns.orders.${dateOrder}`),
  });
}

/** Leaves out the columns that are empty. */
export function ColumnList({
  format,
  flow,
}: {
  format: TableFormat;
  flow: ImportFlow;
}): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState({ columnIndex: 0, isVisible: false });
  const getLabel = (index: number): string =>
    format.columns[index]?.header || t('import.columns.unnamed', { columnNumber: index + 1 });

  return (
    <SettingsSection title={t('import.columns.title')}>
      {format.columns.map(
        ({ field, sampleCells }, columnIndex) =>
          sampleCells.length > 0 && (
            <SettingsRow
              key={columnIndex}
              icon={FIELD_ICONS[field]}
              label={getLabel(columnIndex)}
              value={describeField(field, format)}
              onPress={() => setSheet({ columnIndex, isVisible: true })}
            />
          ),
      )}
      <ColumnSheet
        {...sheet}
        title={getLabel(sheet.columnIndex)}
        format={format}
        flow={flow}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </SettingsSection>
  );
}
