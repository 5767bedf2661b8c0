import bamboo from '@/assets/images/frame-bamboo.png';
import breakfast from '@/assets/images/frame-breakfast.png';
import dreams from '@/assets/images/frame-dreams.png';
import hug from '@/assets/images/frame-hug.png';
import plain from '@/assets/images/frame-plain.png';
import sunshine from '@/assets/images/frame-sunshine.png';

import { TINTS } from './colors';

/** The `viewBox` of every frame drawing. All measures in this file are in its units. */
export const FRAME_SIZE = { width: 360, height: 480 };

export interface Frame {
  /** Stored in settings and photo records. Null is the plain print, which is free. */
  id: number | null;
  name: string;
  /** Drawn over the photo. */
  image: number;
  /** The background of the saved image. */
  tint: string;
  /** Covers the transparent window of `image`. */
  photoBounds: { left: number; top: number; width: number; height: number };
  captionTop: number;
}

export const FRAMES: readonly Frame[] = [
  {
    id: null,
    name: 'Plain',
    image: plain,
    tint: TINTS.stone,
    photoBounds: { left: 34, top: 24, width: 290, height: 382 },
    captionTop: 424,
  },
  {
    id: 1,
    name: 'Bamboo grove',
    image: bamboo,
    tint: TINTS.green,
    photoBounds: { left: 54, top: 94, width: 252, height: 310 },
    captionTop: 437,
  },
  {
    id: 2,
    name: 'Sweet dreams',
    image: dreams,
    tint: TINTS.lilac,
    photoBounds: { left: 46, top: 44, width: 266, height: 354 },
    captionTop: 427,
  },
  {
    id: 3,
    name: 'Sunshine',
    image: sunshine,
    tint: TINTS.blue,
    photoBounds: { left: 44, top: 42, width: 270, height: 362 },
    captionTop: 429,
  },
  {
    id: 4,
    name: 'Big hug',
    image: hug,
    tint: TINTS.yellow,
    photoBounds: { left: 61, top: 117, width: 238, height: 298 },
    captionTop: 426,
  },
  {
    id: 5,
    name: 'Breakfast',
    image: breakfast,
    tint: TINTS.mint,
    photoBounds: { left: 50, top: 46, width: 258, height: 346 },
    captionTop: 429,
  },
];

/** An id that this release does not know gives the plain print. */
export function getFrame(frameId: number | null): Frame {
  return FRAMES.find(({ id }) => id === frameId) ?? FRAMES[0];
}
