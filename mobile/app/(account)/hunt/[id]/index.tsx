import type { ReactElement } from 'react';

import { HuntDetail } from '../../../../components/hunts/detail/HuntDetail';
import { NotFoundScreen } from '../../../../components/layout/NotFoundScreen';
import { useRouteHunt } from '../../../../hooks/hunts/useRouteHunt';

export default function HuntDetailScreen(): ReactElement {
  const hunt = useRouteHunt();
  if (!hunt) return <NotFoundScreen feature="hunts" listHref="/history" />;
  return <HuntDetail key={hunt.id} hunt={hunt} />;
}
