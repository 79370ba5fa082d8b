import {
  analyzeTrack,
  FIGURES_VERSION,
  formatTrackEntries,
  isSampleDue,
  parseTrackFile,
  simplifyTrack,
  TRACK_FILE_HEADER,
  type AccurateFix,
  type FixEntry,
  type Hunt,
} from '@furrow/core';

interface RecordedTrack {
  trackText: string;
  summary: Pick<
    Hunt,
    | 'activeSeconds'
    | 'idleSeconds'
    | 'distanceM'
    | 'areaM2'
    | 'bbox'
    | 'simplifiedTrack'
    | 'figuresVersion'
  >;
}

/** Samples `fixes` into a track file and summarizes that file, with the app's own functions. */
export function recordTrack(fixes: readonly AccurateFix[]): RecordedTrack {
  const entries: FixEntry[] = [];
  for (const fix of fixes) {
    if (isSampleDue(entries.at(-1) ?? null, fix)) entries.push({ ...fix, type: 'fix' });
  }
  const trackText = TRACK_FILE_HEADER + formatTrackEntries(entries);
  const { figures, bbox, segments } = analyzeTrack(parseTrackFile(trackText));
  const { segmentCount, ...huntFigures } = figures;
  return {
    trackText,
    summary: {
      ...huntFigures,
      bbox,
      simplifiedTrack: simplifyTrack(segments),
      figuresVersion: FIGURES_VERSION,
    },
  };
}
