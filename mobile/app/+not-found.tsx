import type { ReactElement } from 'react';

import { NotFoundScreen } from '../components/layout/NotFoundScreen';

export default function UnknownRouteScreen(): ReactElement {
  return <NotFoundScreen feature="navigation" />;
}
