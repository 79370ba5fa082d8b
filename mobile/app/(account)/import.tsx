import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportDonePage } from '../../components/import/ImportDonePage';
import { ImportProgressPage } from '../../components/import/ImportProgressPage';
import { ImportStartPage } from '../../components/import/ImportStartPage';
import { PreviewPage } from '../../components/import/preview/PreviewPage';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { useImportFlow } from '../../hooks/import/useImportFlow';
import { describeImportError } from '../../utils/import/importTexts';

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const { state } = flow;

  switch (state.status) {
    case 'idle':
      return <ImportStartPage onChooseFile={flow.chooseFile} />;
    case 'reading':
    case 'saving':
      return <ImportProgressPage {...state} percent={flow.percent} onCancel={flow.cancelTask} />;
    case 'preview':
      return <PreviewPage preview={state.preview} flow={flow} />;
    case 'done':
      return <ImportDonePage preview={state.preview} flow={flow} />;
    case 'refused':
      return (
        <MessageScreen
          header={<ScreenHeader title={t('import.title')} />}
          illustration="error"
          title={t('import.errors.title')}
          message={describeImportError(state.error)}
        >
          <Button label={t('import.preview.chooseAnother')} onPress={flow.chooseFile} />
        </MessageScreen>
      );
  }
}
