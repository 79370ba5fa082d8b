import type { UnitSystem } from '@furrow/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FindFormControl } from '../../../hooks/finds/useFindForm';
import { hasUnitSuffix, INPUT_UNITS, type FindQuantity } from '../../../validation/findMeasures';
import { ControlledTextField } from '../../form/ControlledTextField';

interface MeasureFieldProps {
  control: FindFormControl;
  quantity: FindQuantity;
  unitSystem: UnitSystem;
}

export function MeasureField({ control, quantity, unitSystem }: MeasureFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = useWatch({ control, name: quantity });
  const label = t(`finds.form.labels.${quantity}`);
  const unit = t(`units.symbols.${INPUT_UNITS[quantity][unitSystem]}`);

  return (
    <ControlledTextField
      control={control}
      name={quantity}
      label={label}
      aria-label={t('finds.form.labels.withUnit', { label, unit })}
      unit={hasUnitSuffix(text) ? undefined : unit}
      inputMode="decimal"
    />
  );
}
