import type { Find } from '@furrow/core';
import { useCallback, useMemo } from 'react';

import { getFindReport, type FindReport } from '../../services/compliance/complianceResult';
import type { FindLayout } from '../../services/history/historySettingsService';
import {
  buildFindRows,
  sortFindsNewestFirst,
  type FindFilter,
  type FindListRow,
} from '../../utils/history/findRows';
import { searchFinds, searchHunts } from '../../utils/history/historySearch';
import { buildHuntSections, type HuntSection } from '../../utils/history/huntSections';
import { useComplianceInputs } from '../compliance/useComplianceInputs';
import { useRecords } from '../useRecords';

export function useHuntSections(query: string): { sections: HuntSection[]; hasHunts: boolean } {
  const hunts = useRecords('hunt');
  const finds = useRecords('find');
  const flags = useRecords('flag');
  const sites = useRecords('site');
  const matchingHunts = useMemo(
    () => searchHunts(hunts, finds, query, { flags, sites }),
    [hunts, finds, flags, sites, query],
  );
  const sections = useMemo(() => buildHuntSections(matchingHunts), [matchingHunts]);
  return { sections, hasHunts: hunts.length > 0 };
}

interface FindRows {
  rows: FindListRow[];
  hasFinds: boolean;
  getReport: (find: Find) => FindReport | null;
}

export function useFindRows(
  query: string,
  filter: FindFilter,
  layout: FindLayout | 'column',
): FindRows {
  const hunts = useRecords('hunt');
  const sites = useRecords('site');
  const allFinds = useRecords('find');
  const complianceInputs = useComplianceInputs();
  const getReport = useCallback(
    (find: Find) => getFindReport(find, complianceInputs),
    [complianceInputs],
  );

  const sortedFinds = useMemo(() => sortFindsNewestFirst(allFinds), [allFinds]);
  const filteredFinds = useMemo(() => {
    if (filter === null) return sortedFinds;
    return sortedFinds.filter((find) =>
      filter === 'toReport' ? getReport(find)?.status === 'to_report' : find.category === filter,
    );
  }, [filter, getReport, sortedFinds]);
  const rows = useMemo(
    () =>
      buildFindRows(searchFinds(filteredFinds, hunts, query, sites), {
        layout,
        shouldCollapseTrash: !query && !filter,
      }),
    [filter, filteredFinds, hunts, layout, query, sites],
  );
  return { rows, hasFinds: allFinds.length > 0, getReport };
}
