/** Upper bounds shared by the record schemas, the app's forms and the server. */
export const RECORD_LIMITS = {
  nameLength: 120,
  notesLength: 5000,
  photoCount: 6,
  depthCm: 500,
  weightKg: 1000,
  /** Total characters of a hunt's encoded `simplifiedTrack`. */
  simplifiedTrackLength: 20_000,
} as const;
