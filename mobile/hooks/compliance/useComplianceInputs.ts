import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ComplianceInputs } from '../../services/compliance/complianceResult';
import { listCompanions } from '../../services/finds/findGroups';
import { useProAccess } from '../billing/useProAccess';
import { usePreferences } from '../usePreferences';
import { useRecords } from '../useRecords';
import { useAccount } from '../useServices';

/** Unlike the stored `complianceStatus`, a result from these follows the rules and Pro access. */
export function useComplianceInputs(): ComplianceInputs {
  const regions = useStore(useAccount().complianceService.store, (rules) => rules.regions);
  const { region: defaultRegionId } = usePreferences();
  const { hasPro } = useProAccess();
  const finds = useRecords('find');

  return useMemo(
    () => ({
      hasPro,
      defaultRegionId,
      regions,
      getCompanions: (find) => listCompanions({ getAll: () => finds }, find),
    }),
    [defaultRegionId, finds, hasPro, regions],
  );
}
