import type { ReactElement } from 'react';

import { NotFoundScreen } from '../../../components/layout/NotFoundScreen';
import { SitePage } from '../../../components/sites/page/SitePage';
import { useRouteSite } from '../../../hooks/sites/useRouteSite';

export default function SiteScreen(): ReactElement {
  const { summary, mergedSite } = useRouteSite();
  if (!summary) return <NotFoundScreen feature="sites" listHref="/history" />;
  return <SitePage summary={summary} mergedSite={mergedSite} />;
}
