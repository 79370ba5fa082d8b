import type { Site, SiteSummary } from '@furrow/core';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useRecord } from '../useRecords';
import { useSite, useSiteSummaries } from './useSites';

interface RouteSite {
  /** An unfocused screen gets `lastSummary`, even after the site's deletion. */
  summary: SiteSummary | undefined;
  /** The site of the route's `id`, when it is merged into a site of another name. */
  mergedSite: Site | undefined;
}

export function useRouteSite(): RouteSite {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const record = useRecord('site', id);
  const site = useSite(id);
  const summary = useSiteSummaries().find((candidate) => candidate.site === site);
  const [lastSummary, setLastSummary] = useState(summary);
  if (summary && summary !== lastSummary) setLastSummary(summary);
  return {
    summary: isFocused ? summary : lastSummary,
    mergedSite: record?.name === site?.name ? undefined : record,
  };
}
