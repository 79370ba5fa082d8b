import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useModalFlow } from '../../hooks/useModalFlow';
import { useAccount } from '../../hooks/useServices';
import { createNextNumberSchema } from '../../validation/findNumber';
import { ControlledTextField } from '../form/ControlledTextField';
import { FormSheet } from '../form/FormSheet';
import { SettingsRow } from '../ui/SettingsRow';

export function NextFindNumberRow(): ReactElement {
  const { t } = useTranslation();
  const { nextFindNumber } = useStore(useAccount().findNumberCounter.store);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SettingsRow
        icon="pricetag-outline"
        label={t('finds.nextNumber.title')}
        value={t('finds.number', { findNumber: nextFindNumber })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NextFindNumberSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function NextFindNumberSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { findNumberCounter } = useAccount();
  const { getModalProps, endFlow } = useModalFlow('number', onClose);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createNextNumberSchema(findNumberCounter.getMinNextFindNumber())),
    defaultValues: { findNumber: String(findNumberCounter.store.getState().nextFindNumber) },
  });
  const [saveNumber, isSaving] = useAsyncAction('setNextFindNumber', () =>
    handleSubmit(async ({ findNumber }) => {
      await findNumberCounter.setNextFindNumber(findNumber);
      endFlow();
    })(),
  );

  return (
    <FormSheet
      {...getModalProps('number')}
      title={t('finds.nextNumber.title')}
      subtitle={t('finds.nextNumber.subtitle')}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      onSave={saveNumber}
      onClose={() => endFlow()}
    >
      <ControlledTextField
        control={control}
        name="findNumber"
        label={t('finds.nextNumber.label')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
