import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataExport } from '../../hooks/pro/useDataExport';
import { useHasRecords } from '../../hooks/useHasRecords';
import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { UnreadableRecordsNotice } from '../more/UnreadableRecordsNotice';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { ExportButton } from './ExportButton';
import { ExportCard } from './ExportCard';
import { ExportContents } from './ExportContents';
import { ExportNotices } from './ExportNotices';
import { FirstPullNotice } from './FirstPullNotice';

export function ExportPage(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasRecords = useHasRecords();
  const dataExport = useDataExport();
  const { state, includesImages, setIncludesImages } = dataExport;
  const header = <ScreenHeader title={t('dataExport.title')} />;

  if (!hasRecords) {
    return (
      <MessageScreen
        header={header}
        illustration="noHunts"
        title={t('dataExport.empty.title')}
        message={t('dataExport.empty.message')}
      >
        <FirstPullNotice />
        <Button label={t('dataExport.empty.action')} onPress={() => router.dismissTo('/')} />
      </MessageScreen>
    );
  }

  const footer = (
    <>
      <Text variant="caption" maxFontSizeMultiplier={1.5} className="text-center">
        {t('dataExport.privacy')}
      </Text>
      <ExportButton dataExport={dataExport} />
    </>
  );

  return (
    // The key returns the scroll position to the top, where the progress and the result are.
    <ScrollScreen key={state.status} header={header} footer={footer}>
      <ExportNotices state={state} />
      <FirstPullNotice />
      <UnreadableRecordsNotice />
      <ExportCard state={state} />
      {state.status !== 'running' && state.status !== 'ready' && (
        <SwitchRow
          icon="images-outline"
          label={t('dataExport.includePhotos')}
          isOn={includesImages}
          onChange={setIncludesImages}
        />
      )}
      <ExportContents includesImages={includesImages} />
    </ScrollScreen>
  );
}
