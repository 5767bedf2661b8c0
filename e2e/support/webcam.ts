import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { readManifest } from '@/scripts/evaluate/manifest';

declare global {
  interface Window {
    /** Resolves to the time, on the page's monotonic clock, at which the webcam began to show the image. */
    showOnWebcam: (imageUri: string) => Promise<number>;
  }
}

/** Lists the paths of the photos in `TEST_DATA_DIR/gestures` whose manifest rows have these cells. */
export function findGesturePhotos(expectedCells: Record<string, string>) {
  const directory = path.join(process.env.TEST_DATA_DIR!, 'gestures');
  return readManifest(directory, Object.keys(expectedCells))
    .filter((row) => Object.entries(expectedCells).every(([column, value]) => row[column] === value))
    .map((row) => row.path);
}

/** Gives the page a webcam that shows a canvas, so the app runs its real models. Call it before `openApp`. */
export async function installWebcam(page: Page) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(() => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d', { alpha: false })!;
    // A canvas stream emits a frame only when something is drawn.
    setInterval(() => context.fillRect(0, 0, 1, 1), 1000 / 30);

    navigator.mediaDevices.enumerateDevices = async () => [{ kind: 'videoinput' } as MediaDeviceInfo];
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    window.showOnWebcam = async (imageUri) => {
      const image = Object.assign(new Image(), { src: imageUri });
      await image.decode();
      Object.assign(canvas, { width: image.width, height: image.height });
      context.drawImage(image, 0, 0);
      return performance.now();
    };
  });
}

/** Shows the photo, rotated clockwise by `rollDegrees`, until the next call. Resolves as `showOnWebcam` does. */
export async function showPhoto(page: Page, photoPath: string, rollDegrees = 0) {
  const png = await sharp(photoPath).rotate(rollDegrees).png().toBuffer();
  const imageUri = `data:image/png;base64,${png.toString('base64')}`;
  return page.evaluate((uri) => window.showOnWebcam(uri), imageUri);
}
