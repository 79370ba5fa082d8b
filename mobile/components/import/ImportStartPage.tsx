import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useUndoImport } from '../../hooks/import/useUndoImport';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAccount, useAdapters } from '../../hooks/useServices';
import type { ImportEntry } from '../../services/import/importEntry';
import { listCountTexts } from '../../utils/import/importTexts';
import { joinCaption } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { FeatureRow } from '../billing/FeatureRow';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { SettingsSection } from '../more/SettingsSection';
import { Button } from '../ui/Button';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { ImportCard } from './ImportCard';
import { UndoImportDialog } from './UndoImportDialog';

const FORMATS = [
  { name: 'sheet', fileFormats: ['CSV'], icon: 'grid-outline', tone: 'coin' },
  { name: 'tracks', fileFormats: ['GPX'], icon: 'map-outline', tone: 'flag' },
  { name: 'pins', fileFormats: ['KML', 'KMZ'], icon: 'earth-outline', tone: 'info' },
  { name: 'export', fileFormats: ['ZIP'], icon: 'archive-outline', tone: 'jewelry' },
] as const;

export function ImportStartPage({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  const { t } = useTranslation();
  const entries = useStore(useAccount().importService.store);
  const undo = useUndoImport();

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('import.title')} />}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('import.start.choose')}
          onPress={onChooseFile}
        />
      }
    >
      <ImportCard title={t('import.start.title')} message={t('import.start.message')} />
      {entries.length > 0 && (
        <SettingsSection title={t('import.history.title')}>
          {entries.map((entry) => (
            <EntryRow key={entry.importId} entry={entry} onUndo={() => undo.openDialog(entry)} />
          ))}
        </SettingsSection>
      )}
      <View className="gap-3">
        <SectionHeading title={t('import.formats.title')} />
        {FORMATS.map(({ name, fileFormats, icon, tone }) => (
          <FeatureRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`import.formats.${name}.label`)}
            hint={t(`import.formats.${name}.hint`)}
            fileFormats={fileFormats}
          />
        ))}
      </View>
      <UndoImportDialog undo={undo} />
    </ScrollScreen>
  );
}

function EntryRow({ entry, onUndo }: { entry: ImportEntry; onUndo: () => void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const isLargeText = useIsLargeText();
  const { fileName, importedAt, counts } = entry;
  const date = formatLocalTime(
    importedAt,
    clock.getUtcOffsetMinutes(Date.parse(importedAt)),
    'date',
  );
  return (
    <View className="flex-row flex-wrap items-center gap-3 rounded-row bg-surface py-2.5 pl-3.5 pr-2.5">
      <View accessible className={isLargeText ? 'w-full' : 'flex-1'}>
        <Text numberOfLines={2}>{fileName}</Text>
        <Text variant="caption">{joinCaption([...listCountTexts(counts), date])}</Text>
      </View>
      <Button
        variant="secondary"
        size="compact"
        label={t('common.undo')}
        accessibilityLabel={t('import.history.undoFile', { fileName })}
        onPress={onUndo}
      />
    </View>
  );
}
