import { listSearchedHunts, type SiteSummary } from '@furrow/core';
import { useEffect, useState } from 'react';

import { useAccount, useServices } from '../useServices';
import { useSiteIndex } from './useSites';

/** In square meters. After a change, the previous value stays until the next is measured. */
export function useSearchedArea({ site, visits }: SiteSummary): number | 'measuring' | 'failed' {
  const { siteService } = useAccount();
  const { errorLog } = useServices();
  const siteIndex = useSiteIndex();
  const [searchedM2, setSearchedM2] = useState<ReturnType<typeof useSearchedArea>>('measuring');

  useEffect(() => {
    const controller = new AbortController();
    siteService
      .measureSearchedM2(site, listSearchedHunts(visits, siteIndex), controller.signal)
      .then(
        (areaM2) => areaM2 !== null && setSearchedM2(areaM2),
        (error: unknown) => {
          errorLog.logError('measureSearchedArea', error);
          setSearchedM2('failed');
        },
      );
    return () => controller.abort();
  }, [errorLog, site, siteIndex, siteService, visits]);

  return searchedM2;
}
