export interface PhotoEncoder {
  /**
   * Re-encodes an image as a JPEG without metadata, scaled down to at most `maxSidePx` on its
   * longer side. Resolves to the URI of a temporary file.
   */
  encodeJpeg(sourceUri: string, maxSidePx: number): Promise<string>;
}
