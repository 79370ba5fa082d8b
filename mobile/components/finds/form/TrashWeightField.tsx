import { convertFromUnit, type UnitSystem } from '@furrow/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FindFormControl } from '../../../hooks/finds/useFindForm';
import { createMeasureFormatters } from '../../../utils/measureFormatters';
import { INPUT_UNITS } from '../../../validation/findMeasures';
import { Chip } from '../../ui/Chip';
import { MeasureField } from './MeasureField';

/** In grams and in ounces: roughly a cartridge, a can, a horseshoe and a plowshare. */
const PRESET_WEIGHTS = { metric: [5, 25, 250, 1000], imperial: [0.25, 1, 8, 32] };

interface TrashWeightFieldProps {
  control: FindFormControl;
  unitSystem: UnitSystem;
}

export function TrashWeightField({ control, unitSystem }: TrashWeightFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'weight' });
  const { formatWeight } = createMeasureFormatters(unitSystem);

  return (
    <View className="gap-1">
      <MeasureField control={control} quantity="weight" unitSystem={unitSystem} />
      <View
        role="radiogroup"
        aria-label={t('finds.form.labels.weightPresets')}
        className="flex-row flex-wrap gap-x-2"
      >
        {PRESET_WEIGHTS[unitSystem].map((weight) => {
          const isSelected = field.value === String(weight);
          return (
            <View key={weight} className="grow">
              <Chip
                label={formatWeight(convertFromUnit(weight, INPUT_UNITS.weight[unitSystem])).text}
                isSelected={isSelected}
                onPress={() => field.onChange(isSelected ? '' : String(weight))}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}
