import { formatTimestamp, MS_PER_DAY, type ProFields, type ProState } from '@furrow/core';

const DAYS_UNTIL_EXPIRY = { active: 240, lapsed: -3 };

export function buildProFields(proState: ProState, nowMs: number): ProFields {
  if (proState === 'free') return { isPro: false, proExpiresAt: null };
  return {
    isPro: proState === 'active',
    proExpiresAt: formatTimestamp(nowMs + DAYS_UNTIL_EXPIRY[proState] * MS_PER_DAY),
  };
}
