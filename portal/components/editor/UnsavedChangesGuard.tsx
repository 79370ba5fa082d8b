import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

function requestConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While it is mounted, leaving the page or closing the tab asks first. */
export function UnsavedChangesGuard(): ReactElement | null {
  const { t } = useTranslation();
  const blocker = useBlocker(true);
  useBeforeUnload(requestConfirmation);
  if (blocker.state !== 'blocked') return null;

  return (
    <Dialog title={t('discard.title')} message={t('discard.message')} onClose={blocker.reset}>
      <Button variant="secondary" onClick={blocker.reset}>
        {t('discard.cancel')}
      </Button>
      <Button variant="destructive" onClick={blocker.proceed}>
        {t('discard.action')}
      </Button>
    </Dialog>
  );
}
