import { convertToUnit, roundToDigits, type Hunt } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useModalFlow } from '../../../hooks/useModalFlow';
import { usePreferences } from '../../../hooks/usePreferences';
import { useAccount, useAdapters } from '../../../hooks/useServices';
import { hasUnitSuffix } from '../../../validation/findMeasures';
import { BAG_UNITS, createTrashWeightSchema } from '../../../validation/trashWeight';
import { ControlledTextField } from '../../form/ControlledTextField';
import { FormSheet } from '../../form/FormSheet';

/** It opens when it mounts. */
export function TrashWeightSheet({
  hunt,
  onClose,
}: {
  hunt: Hunt;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { huntCorrectionService } = useAccount();
  const { unitSystem } = usePreferences();
  const flow = useModalFlow('weight', onClose);
  const unit = t(`units.symbols.${BAG_UNITS[unitSystem]}`);
  const storedWeight = hunt.trashKg && convertToUnit(hunt.trashKg, BAG_UNITS[unitSystem]);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTrashWeightSchema(unitSystem, device.getDecimalSeparator())),
    defaultValues: { weight: storedWeight ? String(roundToDigits(storedWeight, 2)) : '' },
  });
  const weightText = useWatch({ control, name: 'weight' });
  const { isDirty } = formState;
  const [saveWeight, isSaving] = useAsyncAction('setTrashWeight', () =>
    handleSubmit(async ({ weight }) => {
      if (isDirty) await huntCorrectionService.setTrashWeight(hunt.id, weight);
      flow.endFlow();
    })(),
  );

  return (
    <FormSheet
      {...flow.getModalProps('weight')}
      title={t('hunts.summary.trash.title')}
      isDirty={isDirty}
      isSaving={isSaving}
      onSave={saveWeight}
      onClose={() => flow.endFlow()}
    >
      <ControlledTextField
        control={control}
        name="weight"
        label={t('hunts.summary.trash.label')}
        aria-label={t('finds.form.labels.withUnit', {
          label: t('hunts.summary.trash.label'),
          unit,
        })}
        hint={t('hunts.summary.trash.hint')}
        unit={hasUnitSuffix(weightText) ? undefined : unit}
        inputMode="decimal"
        onSubmitEditing={saveWeight}
      />
    </FormSheet>
  );
}
