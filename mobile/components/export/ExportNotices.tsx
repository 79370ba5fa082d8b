import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportState } from '../../hooks/export/useDataExport';
import { Notice } from '../ui/Notice';

const MEDIA_KINDS = ['image', 'track'] as const;

export function ExportNotices({ state }: { state: ExportState }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  if (state.status === 'idle' || state.status === 'running') return null;

  if (state.status !== 'ready') {
    return (
      <Notice
        tone={state.status === 'cancelled' ? 'neutral' : 'error'}
        title={t(`export.${state.status}.title`)}
        message={t(`export.${state.status}.message`)}
      />
    );
  }

  const { missingCounts } = state.archive;
  return MEDIA_KINDS.filter((kind) => missingCounts[kind] > 0).map((kind) => (
    <Notice
      key={kind}
      icon="cloud-download-outline"
      title={t(`export.missing.${kind}`, { count: missingCounts[kind] })}
      message={t('export.missing.message')}
      action={{ label: t('export.missing.action'), onPress: () => router.replace('/sync') }}
    />
  ));
}
