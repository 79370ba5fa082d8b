import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DataExport } from '../../hooks/export/useDataExport';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAdapters } from '../../hooks/useServices';
import type { ExportedArchive } from '../../services/export/exportService';
import { Button } from '../ui/Button';

export function ExportButton({ dataExport }: { dataExport: DataExport }): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useAdapters();
  const { state, startExport, cancelExport } = dataExport;
  const [shareArchive] = useAsyncAction(
    'shareArchive',
    ({ file }: ExportedArchive) => shareSheet.shareFile(file),
    t('export.shareFailed'),
  );

  if (state.status === 'running') {
    return <Button variant="secondary" label={t('common.cancel')} onPress={cancelExport} />;
  }
  if (state.status === 'ready') {
    return (
      <Button
        icon="share-outline"
        label={t('export.share')}
        onPress={() => shareArchive(state.archive)}
      />
    );
  }
  return <Button icon="archive-outline" label={t('export.start')} onPress={startExport} />;
}
