import type { PictureRef } from 'expo-camera';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { QuarterTurns } from '@/recognition/challenge/verdict';

const JPEG_QUALITY = 0.85;

/** Implements `CameraFrame.exportJpeg`. `picture` stays usable, unlike after its own `savePictureAsync`. */
export async function exportPicture(
  picture: PictureRef,
  maxWidth: number,
  quarterTurns: QuarterTurns,
): Promise<string> {
  const context = ImageManipulator.manipulate(picture);
  let rotatedImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    rotatedImage = await context.rotate(quarterTurns * 90).renderAsync();
    resizedImage = await context.resize({ width: Math.min(rotatedImage.width, maxWidth) }).renderAsync();
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    resizedImage?.release();
    rotatedImage?.release();
    context.release();
  }
}
