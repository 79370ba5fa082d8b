import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '../../../components/layout/NotFoundScreen';
import { LandownerReport } from '../../../components/pdf/LandownerReport';
import { useSite, useSiteSummaries } from '../../../hooks/sites/useSites';

export default function LandownerReportScreen(): ReactElement {
  const site = useSite(useLocalSearchParams<{ siteId: string }>().siteId);
  const summary = useSiteSummaries().find((candidate) => candidate.site.id === site?.id);
  if (!summary) return <NotFoundScreen feature="sites" listHref="/history" />;
  return <LandownerReport summary={summary} />;
}
