import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DataExport } from '../../hooks/export/useDataExport';
import { FilterChips } from '../ui/FilterChips';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

export function ImageBatchPicker({ dataExport }: { dataExport: DataExport }): ReactElement | null {
  const { t } = useTranslation();
  const { imageBatches, imageBatch, selectImageBatch } = dataExport;
  if (!imageBatch) return null;

  return (
    <View className="gap-2">
      <SectionHeading title={t('export.batches.title')} />
      <Text variant="footnote">{t('export.batches.hint')}</Text>
      <FilterChips
        accessibilityLabel={t('export.batches.title')}
        options={imageBatches.map(({ id, year, partNumber }) => ({
          value: id,
          label: partNumber ? t('export.batches.part', { year, partNumber }) : year,
        }))}
        value={imageBatch.id}
        onChange={selectImageBatch}
      />
    </View>
  );
}
