import { getProState } from '@furrow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { useSession } from '../../hooks/useSession';
import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';

interface ProGateProps {
  /** The title of the screen in `children`. */
  title: string;
  children: ReactNode;
}

/** Wraps a Pro route. A deep link or a lapse shows the locked screen, and a purchase unlocks it. */
export function ProGate({ title, children }: ProGateProps): ReactNode {
  const { t } = useTranslation();
  const { openPaywall } = useProAccess();
  const proState = getProState(useSession().user);
  if (proState === 'active') return children;

  return (
    <MessageScreen
      header={<ScreenHeader title={title} />}
      illustration="noFinds"
      title={t(`billing.locked.${proState}.title`)}
      message={t(`billing.locked.${proState}.message`)}
    >
      <Button
        variant="accent"
        icon="sparkles"
        label={t(`billing.locked.${proState}.action`)}
        onPress={openPaywall}
      />
    </MessageScreen>
  );
}
