import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataExport } from '../../hooks/export/useDataExport';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useHasRecords } from '../../hooks/useHasRecords';
import { hasCompletedFirstPull } from '../../services/sync/syncState';
import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { UnreadableRecordsNotice } from '../sync/UnreadableRecordsNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { ExportButton } from './ExportButton';
import { ExportCard } from './ExportCard';
import { ExportContents } from './ExportContents';
import { ExportNotices } from './ExportNotices';
import { ImageBatchPicker } from './ImageBatchPicker';

export function ExportPage(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasRecords = useHasRecords();
  const dataExport = useDataExport();
  const { state, includesImages, setIncludesImages } = dataExport;
  const isPulled = useSyncState(hasCompletedFirstPull);
  const firstPullNotice = !isPulled && (
    <Notice icon="cloud-offline-outline" message={t('export.notSynced')} />
  );
  const header = <ScreenHeader title={t('export.title')} />;

  if (!hasRecords) {
    return (
      <MessageScreen
        header={header}
        illustration="noHunts"
        title={t('export.empty.title')}
        message={t('export.empty.message')}
      >
        {firstPullNotice}
        <Button label={t('export.empty.action')} onPress={() => router.dismissTo('/')} />
      </MessageScreen>
    );
  }

  const footer = (
    <>
      <Text variant="caption" maxFontSizeMultiplier={1.5} className="text-center">
        {t('export.privacy')}
      </Text>
      <ExportButton dataExport={dataExport} />
    </>
  );

  return (
    // The key returns the scroll position to the top, where the progress and the result are.
    <ScrollScreen key={state.status} header={header} footer={footer}>
      <ExportNotices state={state} />
      {firstPullNotice}
      <UnreadableRecordsNotice />
      <ExportCard state={state} />
      {state.status !== 'running' && state.status !== 'ready' && (
        <SwitchRow
          icon="images-outline"
          label={t('export.includePhotos')}
          isOn={includesImages}
          onChange={setIncludesImages}
        />
      )}
      {state.status !== 'running' && <ImageBatchPicker dataExport={dataExport} />}
      <ExportContents dataExport={dataExport} />
    </ScrollScreen>
  );
}
