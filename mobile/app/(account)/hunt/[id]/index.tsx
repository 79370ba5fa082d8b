import type { ReactElement } from 'react';

import { HuntDetail } from '../../../../components/hunts/detail/HuntDetail';
import { HuntNotFound } from '../../../../components/hunts/HuntNotFound';
import { useRouteHunt } from '../../../../hooks/hunts/useRouteHunt';

export default function HuntDetailScreen(): ReactElement {
  const hunt = useRouteHunt();
  if (!hunt) return <HuntNotFound />;
  return <HuntDetail key={hunt.id} hunt={hunt} />;
}
