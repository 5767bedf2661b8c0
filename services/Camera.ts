import type { ComponentType, ReactNode } from 'react';

import type { QuarterTurns } from '@/recognition/challenge/verdict';
import type { RgbaImage } from '@/recognition/image/RgbaImage';

/** One picture from the front camera, mirrored like the preview. It exists only in memory. */
export interface CameraFrame {
  image: RgbaImage;
  /**
   * Rotates the picture clockwise by `quarterTurns`, writes it to a temporary JPEG file at most `maxWidth`
   * pixels wide, and returns the file's URI.
   */
  exportJpeg(maxWidth: number, quarterTurns: QuarterTurns): Promise<string>;
  /** Frees the picture. Call it once, after the frame's last use. */
  release(): void;
}

export interface FrameSource {
  /** Calls must not overlap. A call may never settle, so the caller needs a timeout. */
  captureFrame(): Promise<CameraFrame>;
}

/** While another app holds the camera, Android calls neither callback, and on iOS each capture rejects. */
export interface CameraPreviewProps {
  /** `source` works until the preview unmounts. */
  onReady: (source: FrameSource) => void;
  onError: () => void;
  /** Drawn over the picture. */
  children: ReactNode;
}

/** Fills its parent with the front camera's picture. The camera is open for as long as it is mounted. */
export type CameraPreview = ComponentType<CameraPreviewProps>;

/** The longer side of `CameraFrame.image`, in pixels. Recognition gains nothing from more. */
export const FRAME_MAX_SIDE = 640;
