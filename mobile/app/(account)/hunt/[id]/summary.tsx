import type { Hunt } from '@furrow/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { HuntSummary } from '../../../../components/hunts/summary/HuntSummary';
import { NotFoundScreen } from '../../../../components/layout/NotFoundScreen';
import { Screen } from '../../../../components/layout/Screen';
import { useReopenHunt } from '../../../../hooks/hunts/useReopenHunt';
import { useRouteHunt } from '../../../../hooks/hunts/useRouteHunt';

export default function HuntSummaryScreen(): ReactElement {
  const hunt = useRouteHunt();
  if (!hunt) return <NotFoundScreen feature="hunts" listHref="/history" />;
  return <SummaryOrRedirect key={hunt.id} hunt={hunt} />;
}

function SummaryOrRedirect({ hunt }: { hunt: Hunt }): ReactElement {
  const reopenAction = useReopenHunt(hunt);
  if (hunt.status === 'finished') return <HuntSummary hunt={hunt} reopenAction={reopenAction} />;
  // `reopenAction` navigates by itself.
  return reopenAction.isReopening ? <Screen /> : <Redirect href={`/hunt/${hunt.id}`} />;
}
