/** Upper bounds shared by the record schemas, the app's forms and the server. */
export const RECORD_LIMITS = {
  nameLength: 120,
  contactLength: 254,
  notesLength: 5000,
  /** What a form lets the user add. Concurrent additions on two phones can exceed it. */
  formPhotoCount: 6,
  photoCount: 60,
  removedPhotoCount: 1000,
  quantity: 100_000,
  depthCm: 500,
  weightKg: 1000,
  /** Total characters of a hunt's encoded `simplifiedTrack`. */
  simplifiedTrackLength: 20_000,
  /** Bounds both `supersededTrackKeys` and `erasedRanges` of a hunt. */
  trackVersionCount: 1000,
} as const;
