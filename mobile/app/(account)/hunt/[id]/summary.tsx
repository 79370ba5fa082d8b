import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { HuntSummary } from '../../../../components/hunts/summary/HuntSummary';
import { NotFoundScreen } from '../../../../components/layout/NotFoundScreen';
import { useRouteHunt } from '../../../../hooks/hunts/useRouteHunt';

export default function HuntSummaryScreen(): ReactElement {
  const hunt = useRouteHunt();
  if (!hunt) return <NotFoundScreen feature="hunts" listHref="/history" />;
  if (hunt.status !== 'finished') return <Redirect href={`/hunt/${hunt.id}`} />;
  return <HuntSummary key={hunt.id} hunt={hunt} />;
}
