/** Results are URIs of temporary files, which may still hold EXIF data. */
export interface PhotoPicker {
  /** Opens the gallery. Resolves to an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** The selection that was made after Android killed the app behind the gallery. */
  getPendingPhotos(): Promise<string[]>;
}
