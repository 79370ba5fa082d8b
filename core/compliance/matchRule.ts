import type { ComplianceRule } from '../api/compliance';
import type { Find } from '../records';
import { estimateMaxAgeYears } from './readAgeText';

/** Returns the first of `rules` that can apply to the find. An unknown age meets any threshold. */
export function matchComplianceRule(
  { category, estAge }: Pick<Find, 'category' | 'estAge'>,
  rules: readonly ComplianceRule[],
  currentYear: number,
): ComplianceRule | undefined {
  if (rules.length === 0) return undefined;
  const ageYears = estimateMaxAgeYears(estAge ?? '', currentYear) ?? Infinity;
  return rules.find(
    (rule) =>
      rule.category === category &&
      ageYears >= (rule.minAgeYears ?? 0) &&
      currentYear - ageYears < (rule.cutoffYear ?? Infinity),
  );
}
