import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ISO_DATE_FORMAT } from '../../adapters/datePicker/datePicker';
import { useStatusTimeMs } from '../../hooks/permissions/usePermissionEntries';
import { useAdapters } from '../../hooks/useServices';
import type { PermissionFormValues } from '../../validation/permissionSchemas';
import { FilterChips } from '../ui/FilterChips';
import { DateField } from './DateField';

const FIELD_NAMES = ['validFrom', 'validTo'] as const;
type FieldName = (typeof FIELD_NAMES)[number];

const PRESET_MONTH_COUNTS = [1, 6, 12];

export function PeriodFields({
  control,
}: {
  control: Control<PermissionFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = dayjs(useStatusTimeMs()).format(ISO_DATE_FORMAT);
  const [openName, setOpenName] = useState<FieldName | null>(null);
  const controllers = {
    validFrom: useController({ control, name: 'validFrom', rules: { deps: 'validTo' } }),
    validTo: useController({ control, name: 'validTo' }),
  };
  const firstDay = controllers.validFrom.field.value ?? today;
  const earliestLastDay = firstDay > today ? firstDay : today;
  const presets = PRESET_MONTH_COUNTS.map((count) => ({
    value: dayjs(earliestLastDay).add(count, 'month').subtract(1, 'day').format(ISO_DATE_FORMAT),
    label: t('permissions.form.months', { count }),
  }));

  function togglePicker(name: FieldName): void {
    Keyboard.dismiss();
    // The calendar on iOS opens with a day selected, and reports no tap on that day.
    const { value, onChange } = controllers[name].field;
    if (value === null) onChange(earliestLastDay);
    setOpenName(name === openName ? null : name);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {FIELD_NAMES.map((name) => (
          <DateField
            key={name}
            label={t(`permissions.form.${name}`)}
            date={controllers[name].field.value}
            error={controllers[name].fieldState.error?.message}
            isOpen={name === openName}
            onPress={() => togglePicker(name)}
          />
        ))}
      </View>
      {openName && (
        <DatePicker
          key={openName}
          date={controllers[openName].field.value ?? earliestLastDay}
          minimumDate={openName === 'validTo' ? earliestLastDay : undefined}
          onChange={controllers[openName].field.onChange}
          onClose={() => setOpenName(null)}
        />
      )}
      <FilterChips
        accessibilityLabel={t('permissions.form.duration')}
        options={[{ value: null, label: t('permissions.form.openEnded') }, ...presets]}
        value={controllers.validTo.field.value}
        onChange={(lastDay) => {
          controllers.validTo.field.onChange(lastDay);
          setOpenName(null);
        }}
      />
    </View>
  );
}
