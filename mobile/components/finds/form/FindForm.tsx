import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftEditor } from '../../../hooks/finds/useDraftEditor';
import type { DraftSource } from '../../../services/finds/draftSeeds';
import { MessageScreen } from '../../layout/MessageScreen';
import { NotFoundScreen } from '../../layout/NotFoundScreen';
import { Screen } from '../../layout/Screen';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { Button } from '../../ui/Button';
import { DraftForm, type FindFormSlots } from './DraftForm';

interface FindFormProps extends FindFormSlots {
  source: DraftSource;
}

/** A whole screen that logs or edits a find. It starts afresh when `source` changes. */
export function FindForm(props: FindFormProps): ReactElement {
  return <DraftLoader key={JSON.stringify(props.source)} {...props} />;
}

function DraftLoader({ source, ...slots }: FindFormProps): ReactElement {
  const { t } = useTranslation();
  const result = useDraftEditor(source);
  const header = <ScreenHeader leading="close" />;

  switch (result.status) {
    case 'open':
      return <DraftForm editor={result.editor} {...slots} />;
    case 'loading':
      return <Screen header={header} />;
    case 'missing':
      return <NotFoundScreen feature="finds" />;
    case 'failed':
      return (
        <MessageScreen
          header={header}
          illustration="error"
          title={t('finds.form.openFailed.title')}
          message={t('finds.form.openFailed.message')}
        >
          <Button label={t('common.tryAgain')} onPress={result.retryOpen} />
        </MessageScreen>
      );
  }
}
