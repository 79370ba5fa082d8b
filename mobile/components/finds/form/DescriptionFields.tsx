import type { UnitSystem } from '@furrow/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { FindFormControl } from '../../../hooks/finds/useFindForm';
import { ControlledTextField } from '../../form/ControlledTextField';
import { FieldFrame } from '../../form/FieldFrame';
import { MaterialChips } from '../MaterialChips';
import { AgeHint } from './AgeHint';
import { MeasureField } from './MeasureField';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface DescriptionFieldsProps {
  control: FindFormControl;
  unitSystem: UnitSystem;
}

export function DescriptionFields({ control, unitSystem }: DescriptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  const { field: materialField } = useController({ control, name: 'material' });
  const estAge = useWatch({ control, name: 'estAge' });

  return (
    <>
      <ControlledTextField
        control={control}
        name="title"
        label={t('finds.form.labels.title')}
        placeholder={t('finds.form.placeholders.title')}
        returnKeyType="done"
      />
      <FieldFrame label={t('finds.form.labels.material')} className="-mb-1 gap-0.5">
        <MaterialChips value={materialField.value} onChange={materialField.onChange} />
      </FieldFrame>
      <View className="flex-row flex-wrap gap-2">
        <View className={isStacked ? 'w-full gap-3' : 'flex-[5]'}>
          <ControlledTextField
            control={control}
            name="estAge"
            label={t('finds.form.labels.age')}
            aria-label={t('finds.form.labels.estAge')}
            placeholder={t('finds.form.placeholders.estAge')}
            returnKeyType="done"
          />
          {isStacked && <AgeHint text={estAge} />}
        </View>
        <View className="flex-[4]">
          <MeasureField control={control} quantity="depth" unitSystem={unitSystem} />
        </View>
        <ControlledTextField
          control={control}
          name="detectorReading"
          label={t('finds.form.labels.detectorReading')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          returnKeyType="done"
          className="flex-[4]"
        />
      </View>
      {!isStacked && <AgeHint text={estAge} />}
    </>
  );
}
