const BYTES_PER_MB = 1024 * 1024;

/** Upper bounds of a request. `RECORD_LIMITS` bounds the fields of a record. */
export const API_LIMITS = {
  pushBodyBytes: 2 * BYTES_PER_MB,
  /** Every JSON body other than a push. */
  jsonBodyBytes: 64 * 1024,
  pushRecordCount: 1000,
  pullRecordCount: 500,
  lookupRecordCount: 50,
  /** The records of one push or pull. Under a third of `pushBodyBytes`, which allows for UTF-8. */
  syncBatchBytes: 640 * 1024,
  photoBytes: 10 * BYTES_PER_MB,
  trackBytes: 20 * BYTES_PER_MB,
  /** A stored overlay image, which at worst is an incompressible PNG of 4,096 × 4,096 pixels. */
  overlayImageBytes: 65 * BYTES_PER_MB,
  emailLength: 254,
} as const;

export const MAGIC_LINK_LIFETIME_MINUTES = 15;
export const RESTORE_PERIOD_DAYS = 30;
