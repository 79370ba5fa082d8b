import type { Position } from '@furrow/core';

export interface PickedPhoto {
  /** A temporary file, which may still hold EXIF data. */
  uri: string;
  /** Null when the file has no date. A date without a time zone is read in the phone's. */
  takenAtMs: number | null;
  /** Null on Android, whose picker removes it. */
  position: Position | null;
}

export interface PhotoPicker {
  /** Opens the gallery. Resolves to an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** The selection that was made after Android killed the app behind the gallery. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
}
