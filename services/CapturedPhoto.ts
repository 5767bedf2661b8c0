/** The last matching frame of a completed hold. It exists only in memory until it is exported. */
export interface CapturedPhoto {
  /** Writes an upright JPEG at most `maxWidth` pixels wide to a temporary file and returns its URI. */
  exportJpeg(maxWidth: number): Promise<string>;
}
