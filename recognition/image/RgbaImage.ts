/** Pixels in row-major order, four bytes each (red, green, blue, alpha), with no row padding. */
export interface RgbaImage {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}
