import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { HuntNotFound } from '../../../../components/hunts/HuntNotFound';
import { HuntSummary } from '../../../../components/hunts/summary/HuntSummary';
import { useRouteHunt } from '../../../../hooks/hunts/useRouteHunt';

export default function HuntSummaryScreen(): ReactElement {
  const hunt = useRouteHunt();
  if (!hunt) return <HuntNotFound />;
  if (hunt.status !== 'finished') return <Redirect href={`/hunt/${hunt.id}`} />;
  return <HuntSummary key={hunt.id} hunt={hunt} />;
}
