import { isTrash, type Find } from '@furrow/core';
import { useMemo } from 'react';

import { listCompanions } from '../../services/finds/findGroups';
import type { AccountServices } from '../../services/openAccount';
import type { FindRecord } from '../../utils/pdf/findRecords';
import { useRecords } from '../useRecords';
import { useAccount } from '../useServices';

/** With neither id, it selects the finds to report. */
interface FindSelection {
  /** Selects the find and those that were found with it. */
  findId?: string;
  siteId?: string;
}

function buildRecord({ siteService, stores }: AccountServices, find: Find): FindRecord {
  const site = siteService.getSite(find.siteId);
  const hunt = find.huntId ? stores.hunt.getState().getById(find.huntId) : undefined;
  const permissionId = hunt?.permissionId ?? site?.permissionId;
  return {
    find,
    site,
    permission: permissionId ? stores.permission.getState().getById(permissionId) : undefined,
    companions: listCompanions(stores.find.getState(), find),
  };
}

function selectFinds(
  { complianceService, siteService, stores }: AccountServices,
  finds: readonly Find[],
  { findId, siteId }: FindSelection,
): Find[] {
  if (findId) {
    const find = stores.find.getState().getById(findId);
    return find ? [find, ...listCompanions(stores.find.getState(), find)] : [];
  }
  if (siteId) {
    const site = siteService.getSite(siteId);
    return finds.filter(
      (find) => site && !isTrash(find) && siteService.getSite(find.siteId) === site,
    );
  }
  return finds.filter((find) => complianceService.getReport(find)?.status === 'to_report');
}

export function useFindRecords({ findId, siteId }: FindSelection): FindRecord[] {
  const account = useAccount();
  const finds = useRecords('find');
  return useMemo(
    () => selectFinds(account, finds, { findId, siteId }).map((find) => buildRecord(account, find)),
    [account, findId, finds, siteId],
  );
}
