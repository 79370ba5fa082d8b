import type { Find } from '@furrow/core';
import { useStore } from 'zustand';

import {
  getComplianceResult,
  type ComplianceResult,
} from '../../services/compliance/complianceResult';
import { getCurrentYear } from '../../services/compliance/currentYear';
import { useProAccess } from '../billing/useProAccess';
import { usePreferences } from '../usePreferences';
import { useAccount, useAdapters } from '../useServices';

/** Unlike the stored `complianceStatus`, it updates when the region, rules or Pro access change. */
export function useComplianceResult(find: Find): ComplianceResult {
  const { clock } = useAdapters();
  const { complianceService } = useAccount();
  const { regions } = useStore(complianceService.store);
  const { region: regionId } = usePreferences();
  const { hasPro } = useProAccess();
  const currentYear = getCurrentYear(clock);
  return getComplianceResult(find, { hasPro, regionId, regions, currentYear });
}
