import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DataExport } from '../../hooks/export/useDataExport';
import { useRecordCounts } from '../../hooks/useRecordCounts';
import { formatNumber } from '../../utils/measureFormatters';
import { FeatureRow } from '../billing/FeatureRow';
import { SectionHeading } from '../ui/SectionHeading';

const PARTS = [
  { name: 'finds', format: 'CSV', icon: 'coin', tone: 'coin' },
  { name: 'hunts', format: 'GPX', icon: 'map-outline', tone: 'flag' },
  { name: 'photos', format: 'JPEG', icon: 'images-outline', tone: 'jewelry' },
  { name: 'records', format: 'JSON', icon: 'document-text-outline', tone: 'info' },
] as const;

export function ExportContents({ dataExport }: { dataExport: DataExport }): ReactElement {
  const { t } = useTranslation();
  const { state, includesImages, imageBatch } = dataExport;
  const recordCounts = useRecordCounts();
  const plannedPhotoCount = imageBatch?.photoCount ?? recordCounts.photos;
  const counts = {
    ...recordCounts,
    photos: state.status === 'ready' ? state.archive.photoCount : plannedPhotoCount,
  };
  const parts = PARTS.filter(({ name }) => includesImages || name !== 'photos');

  function getLabel(name: (typeof PARTS)[number]['name']): string {
    if (name === 'records') return t('export.contents.records.label');
    const count = counts[name];
    return t(`export.contents.${name}.label`, { count, amount: formatNumber(count) });
  }

  return (
    <View className="gap-3">
      <SectionHeading title={t('export.contents.title')} />
      {parts.map(({ name, format, icon, tone }) => (
        <FeatureRow
          key={name}
          icon={icon}
          tone={tone}
          title={getLabel(name)}
          hint={t(`export.contents.${name}.hint`)}
          fileFormats={[format]}
        />
      ))}
    </View>
  );
}
