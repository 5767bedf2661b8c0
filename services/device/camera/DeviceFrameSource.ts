import type { CameraView, PictureRef } from 'expo-camera';

import type { FrameReaderBinding } from '@/modules/frame-reader/FrameReader.types';
import type { QuarterTurns } from '@/recognition/challenge/verdict';

import { type CameraFrame, FRAME_MAX_SIDE, type FrameSource } from '../../Camera';

type PictureExporter = (picture: PictureRef, maxWidth: number, quarterTurns: QuarterTurns) => Promise<string>;

/** expo-camera has no frame callback, so each frame is a still picture. */
export class DeviceFrameSource implements FrameSource {
  constructor(
    private readonly cameraView: Pick<CameraView, 'takePictureAsync'>,
    private readonly frameReader: FrameReaderBinding,
    private readonly exportPicture: PictureExporter,
  ) {}

  async captureFrame(): Promise<CameraFrame> {
    // Only `pictureRef` keeps the picture off the disk. Add no option: on Android `skipProcessing` writes a
    // file and never settles, and `exif` leaves the pixels unrotated.
    const picture = await this.cameraView.takePictureAsync({ pictureRef: true, shutterSound: false });
    try {
      const { width, height, buffer } = await this.frameReader.readPixels(picture, FRAME_MAX_SIDE);
      return {
        image: { width, height, data: new Uint8Array(buffer) },
        exportJpeg: (maxWidth, quarterTurns) => this.exportPicture(picture, maxWidth, quarterTurns),
        release: () => picture.release(),
      };
    } catch (error) {
      picture.release();
      throw error;
    }
  }
}
