import { countPlannedItems, createsRecords } from '@furrow/core/import';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFlow } from '../../hooks/import/useImportFlow';
import { useUndoImport } from '../../hooks/import/useUndoImport';
import type { ImportPreview } from '../../services/import/importService';
import { listCountTexts } from '../../utils/import/importTexts';
import { joinCaption } from '../../utils/measureFormatters';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { SettingsSection } from '../more/SettingsSection';
import { Button } from '../ui/Button';
import { SettingsRow } from '../ui/SettingsRow';
import { ImportCard } from './ImportCard';
import { PreviewMap } from './preview/PreviewMap';
import { UndoImportDialog } from './UndoImportDialog';

export function ImportDonePage({
  preview,
  flow,
}: {
  preview: ImportPreview;
  flow: ImportFlow;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const undo = useUndoImport(flow.resetFlow);
  const { plan } = preview;
  const counts = countPlannedItems(plan);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('import.title')} />}
      footer={
        <Button label={t('import.done.history')} onPress={() => router.dismissTo('/history')} />
      }
    >
      <ImportCard
        isComplete
        title={t('import.done.title')}
        message={joinCaption(listCountTexts(counts))}
      />
      <PreviewMap plan={plan} />
      <SettingsSection title={t('import.done.next')}>
        <SettingsRow
          icon="folder-open-outline"
          label={t('import.done.another')}
          onPress={flow.chooseFile}
        />
        {createsRecords(plan) && (
          <SettingsRow
            isDestructive
            icon="arrow-undo-outline"
            label={t('import.history.undo')}
            onPress={() => undo.openDialog({ importId: plan.importId, counts })}
          />
        )}
      </SettingsSection>
      <UndoImportDialog undo={undo} />
    </ScrollScreen>
  );
}
