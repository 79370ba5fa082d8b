import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProGate } from '../../../components/billing/ProGate';
import { FindRecords } from '../../../components/pdf/FindRecords';

export default function FindRecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const { findId, siteId } = useLocalSearchParams<{ findId?: string; siteId?: string }>();
  return (
    <ProGate title={t('pdf.records.title')}>
      <FindRecords findId={findId} siteId={siteId} />
    </ProGate>
  );
}
