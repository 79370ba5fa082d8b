import type { Site } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentSites } from '../../hooks/sites/useSites';
import { FilterChips } from '../ui/FilterChips';

const MAX_SITE_COUNT = 20;

interface RecentSitesProps {
  site: Site | null;
  onSelect: (siteName: string) => void;
}

export function RecentSites({ site, onSelect }: RecentSitesProps): ReactElement | null {
  const { t } = useTranslation();
  const recentSites = useRecentSites();
  // Read once per opening of the sheet, so that neither a tap nor the new hunt reorders the chips.
  const [names] = useState(() => {
    const sites = site ? [site, ...recentSites] : recentSites;
    return [...new Set(sites.map(({ name }) => name))].slice(0, MAX_SITE_COUNT);
  });
  if (names.length === 0) return null;

  return (
    <FilterChips
      accessibilityLabel={t('hunts.live.start.recentSites')}
      options={names.map((name) => ({ value: name, label: name }))}
      value={site?.name ?? ''}
      onChange={onSelect}
    />
  );
}
