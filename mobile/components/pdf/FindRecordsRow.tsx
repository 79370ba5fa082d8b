import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { ProBadge } from '../billing/ProBadge';
import { SettingsRow } from '../ui/SettingsRow';

interface FindRecordsRowProps {
  /** Without one, the row opens the records of the finds to report. */
  siteId?: string;
  /** For a row in a sheet, which must close before `navigate` is called. */
  closeSheet?: (navigate: () => void) => void;
}

export function FindRecordsRow({ siteId, closeSheet }: FindRecordsRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasPro, runProAction } = useProAccess();

  function openRecords(): void {
    runProAction(() => router.push({ pathname: '/pdf/records', params: { siteId } }));
  }

  return (
    <SettingsRow
      icon="documents-outline"
      label={t('pdf.records.action')}
      trailing={!hasPro && <ProBadge />}
      onPress={closeSheet ? () => closeSheet(openRecords) : openRecords}
    />
  );
}
