import {
  COLUMN_UNITS,
  DATE_ORDERS,
  reassignColumn,
  type ColumnField,
  type TableFormat,
} from '@furrow/core/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportFlow } from '../../../hooks/import/useImportFlow';
import { joinCaption } from '../../../utils/measureFormatters';
import { SettingsSection } from '../../more/SettingsSection';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import type { IconName } from '../../ui/Icon';
import type { ModalProps } from '../../ui/ModalFrame';
import { Sheet } from '../../ui/Sheet';

const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 30;

/** In the order of the sheet's chips. */
export const FIELD_ICONS: Record<ColumnField, IconName> = {
  title: 'text-outline',
  findNumber: 'pricetag-outline',
  date: 'calendar-outline',
  time: 'time-outline',
  category: 'shapes-outline',
  material: 'diamond-outline',
  age: 'hourglass-outline',
  depth: 'arrow-down-outline',
  weight: 'scale-outline',
  quantity: 'layers-outline',
  detectorReading: 'pulse-outline',
  site: 'map-outline',
  position: 'location-outline',
  latitude: 'location-outline',
  longitude: 'location-outline',
  gridSquare: 'location-outline',
  easting: 'location-outline',
  northing: 'location-outline',
  notes: 'document-text-outline',
  ignored: 'eye-off-outline',
};
const FIELDS = Object.keys(FIELD_ICONS) as ColumnField[];

interface ColumnSheetProps extends ModalProps {
  columnIndex: number;
  format: TableFormat;
  flow: ImportFlow;
}

interface ChipGroupProps<T> {
  title: string;
  values: readonly T[];
  selectedValue: T | null | undefined;
  getLabel: (value: T) => string;
  onSelect: (value: T) => void;
}

export function ColumnSheet({
  columnIndex,
  format,
  flow,
  ...modalProps
}: ColumnSheetProps): ReactElement {
  const { t } = useTranslation();
  const { choices, changeChoices } = flow;
  const fields = choices.columnFields ?? format.columns.map((column) => column.field);
  const field = fields[columnIndex];
  const samples = [...new Set(format.columns[columnIndex]?.sampleCells)].slice(0, SAMPLE_COUNT);

  return (
    <Sheet
      {...modalProps}
      subtitle={joinCaption(samples.map((cell) => cell.slice(0, SAMPLE_LENGTH)))}
      footer={<Button label={t('common.done')} onPress={modalProps.onClose} />}
    >
      {field === 'date' && format.ambiguousDate !== null && (
        <ChipGroup
          title={t('import.columns.order')}
          values={DATE_ORDERS}
          selectedValue={choices.dateOrder ?? format.dateOrder}
          getLabel={(order) => t(`import.columns.orders.${order}`)}
          onSelect={(dateOrder) => changeChoices({ dateOrder })}
        />
      )}
      {(field === 'depth' || field === 'weight') && (
        <ChipGroup
          title={t('import.columns.unit')}
          values={[...COLUMN_UNITS[field]]}
          selectedValue={format.units[field].factor === 1 ? format.units[field].unit : null}
          getLabel={(unit) => t(`import.columns.units.${unit}`)}
          onSelect={(unit) => changeChoices({ units: { ...choices.units, [field]: unit } })}
        />
      )}
      <ChipGroup
        title={t('import.columns.useAs')}
        values={FIELDS}
        selectedValue={field}
        getLabel={(value) => t(`import.columns.fields.${value}`)}
        onSelect={(value) =>
          changeChoices({ columnFields: reassignColumn(fields, columnIndex, value) })
        }
      />
    </Sheet>
  );
}

function ChipGroup<T extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChipGroupProps<T>): ReactElement {
  return (
    <SettingsSection title={title}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
        {values.map((value) => (
          <Chip
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </SettingsSection>
  );
}
