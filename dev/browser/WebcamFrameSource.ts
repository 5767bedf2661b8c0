import type { QuarterTurns } from '@/recognition/challenge/verdict';
import { type CameraFrame, FRAME_MAX_SIDE, type FrameSource } from '@/services/Camera';

function createContext(): CanvasRenderingContext2D {
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('Cannot create a 2D canvas context');
  return context;
}

/** Resizes the canvas to `picture`, mirrored, then rotated clockwise by `quarterTurns` and scaled by `scale`. */
function drawPicture(
  context: CanvasRenderingContext2D,
  picture: ImageBitmap,
  scale: number,
  quarterTurns: QuarterTurns,
): void {
  const { canvas } = context;
  const isSideways = quarterTurns % 2 === 1;
  canvas.width = Math.round(scale * (isSideways ? picture.height : picture.width));
  canvas.height = Math.round(scale * (isSideways ? picture.width : picture.height));
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.scale(-scale, scale);
  context.drawImage(picture, -picture.width / 2, -picture.height / 2);
}

export class WebcamFrameSource implements FrameSource {
  private readonly context = createContext();

  constructor(private readonly video: HTMLVideoElement) {}

  async captureFrame(): Promise<CameraFrame> {
    const { context } = this;
    const picture = await createImageBitmap(this.video);
    drawPicture(context, picture, Math.min(FRAME_MAX_SIDE / Math.max(picture.width, picture.height), 1), 0);

    return {
      image: context.getImageData(0, 0, context.canvas.width, context.canvas.height),
      exportJpeg: (maxWidth, quarterTurns) => {
        const uprightWidth = quarterTurns % 2 === 1 ? picture.height : picture.width;
        drawPicture(context, picture, Math.min(maxWidth / uprightWidth, 1), quarterTurns);
        return Promise.resolve(context.canvas.toDataURL('image/jpeg'));
      },
      release: () => picture.close(),
    };
  }
}
