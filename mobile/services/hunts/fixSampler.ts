import { isAccurateFix, isSampleDue, type FixEntry, type LocationFix } from '@furrow/core';

export interface FixSampler {
  /** The track entries for those of `fixes` that are accurate and due. */
  sampleFixes(fixes: readonly LocationFix[]): FixEntry[];
  /** The entry for the latest fix, if that was not due. The next fix is then due. */
  endSegment(): FixEntry[];
}

export function createFixSampler(): FixSampler {
  let lastSample: FixEntry | null = null;
  let skippedFix: FixEntry | null = null;

  return {
    sampleFixes(fixes) {
      const samples: FixEntry[] = [];
      for (const fix of fixes.filter(isAccurateFix)) {
        const entry: FixEntry = { ...fix, type: 'fix' };
        const isDue = isSampleDue(lastSample, entry);
        skippedFix = isDue ? null : entry;
        if (!isDue) continue;
        samples.push(entry);
        lastSample = entry;
      }
      return samples;
    },

    endSegment() {
      const entries = skippedFix ? [skippedFix] : [];
      lastSample = null;
      skippedFix = null;
      return entries;
    },
  };
}
