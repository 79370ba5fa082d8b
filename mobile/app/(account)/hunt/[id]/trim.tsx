import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { HuntTrim } from '../../../../components/hunts/trim/HuntTrim';
import { NotFoundScreen } from '../../../../components/layout/NotFoundScreen';
import { useRouteHunt } from '../../../../hooks/hunts/useRouteHunt';

export default function HuntTrimScreen(): ReactElement {
  const hunt = useRouteHunt();
  if (!hunt) return <NotFoundScreen feature="hunts" listHref="/history" />;
  if (hunt.status !== 'finished') return <Redirect href={`/hunt/${hunt.id}`} />;
  return <HuntTrim key={hunt.id} hunt={hunt} />;
}
