import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportState } from '../../hooks/export/useDataExport';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { i18n } from '../../i18n/i18n';
import { getRemoteFileCount } from '../../services/sync/syncState';
import { formatNumber, joinCaption } from '../../utils/measureFormatters';
import { GlowCard } from '../ui/GlowCard';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ArchiveIllustration } from './ArchiveIllustration';

function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / 1000);
  if (sizeKb < 1000) return i18n.t('export.kilobytes', { amount: sizeKb });
  return i18n.t('export.megabytes', { amount: formatNumber(Math.round(sizeKb / 1000)) });
}

export function ExportCard({ state }: { state: ExportState }): ReactElement {
  const { t } = useTranslation();
  const stage = state.status === 'running' || state.status === 'ready' ? state.status : 'idle';
  const hasRemoteFiles = useSyncState(getRemoteFileCount) > 0;

  return (
    <GlowCard tone={stage === 'ready' ? 'success' : 'accent'} className="gap-3">
      <ArchiveIllustration isComplete={stage === 'ready'} />
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="title" className="text-center">
          {t(`export.${stage}.title`)}
        </Text>
        <Text variant="footnote" color="foreground" className="text-center">
          {t(
            stage === 'idle' && hasRemoteFiles
              ? 'export.idle.downloadMessage'
              : `export.${stage}.message`,
          )}
        </Text>
      </View>
      {state.status === 'running' && (
        <View className="flex-row items-center gap-3 rounded-full bg-glass px-4 py-2">
          <View className="flex-1">
            <ProgressBar
              fraction={state.percent / 100}
              accessibilityLabel={t('export.running.title')}
            />
          </View>
          <Text variant="labelBold" isTabular className="min-w-9 text-right">
            {t('export.percent', { percent: state.percent })}
          </Text>
        </View>
      )}
      {state.status === 'ready' && (
        <View className="self-center rounded-full bg-glass px-4 py-2">
          <Text variant="label" className="text-center">
            {joinCaption([state.archive.file.fileName, formatFileSize(state.archive.sizeBytes)])}
          </Text>
        </View>
      )}
    </GlowCard>
  );
}
