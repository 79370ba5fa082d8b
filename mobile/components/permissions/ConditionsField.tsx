import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PermissionFormValues } from '../../validation/permissionSchemas';
import { TextField } from '../form/TextField';
import { Chip } from '../ui/Chip';

export function ConditionsField({
  control,
}: {
  control: Control<PermissionFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'conditions' });

  return (
    <View className="gap-1.5">
      <TextField
        ref={ref}
        multiline
        label={t('permissions.form.conditions')}
        detail={t('common.optional')}
        placeholder={t('permissions.form.conditionsPlaceholder')}
        error={error?.message}
        value={value}
        onChangeText={onChange}
      />
      {value === '' && (
        <View className="flex-row">
          <Chip
            icon="add"
            label={t('permissions.form.addUsualConditions')}
            onPress={() => onChange(t('permissions.form.usualConditions'))}
          />
        </View>
      )}
    </View>
  );
}
