import { FIND_MATERIALS, type FindMaterial } from '@furrow/core';
import { MATERIAL_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../ui/FilterChips';

interface MaterialChipsProps {
  value: FindMaterial | null;
  /** Receives null when the selected chip is pressed. */
  onChange: (material: FindMaterial | null) => void;
}

export function MaterialChips({ value, onChange }: MaterialChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterChips
      accessibilityLabel={t('finds.form.labels.material')}
      options={FIND_MATERIALS.map((material) => ({
        value: material,
        label: t(`finds.materials.${material}`),
        dotColor: material === 'other' ? undefined : MATERIAL_COLORS[material],
      }))}
      value={value}
      onChange={(material) => onChange(material === value ? null : material)}
    />
  );
}
