import type { Hunt } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ShareSummaryFlow } from './ShareSummaryFlow';

export function ShareSummaryButton({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <Button
        label={t('permissions.sharing.summary.action')}
        icon={hunt.summarySharedAt ? 'checkmark-circle-outline' : undefined}
        variant="secondary"
        onPress={() => setIsSharing(true)}
      />
      {isSharing && <ShareSummaryFlow hunt={hunt} onClose={() => setIsSharing(false)} />}
    </>
  );
}
