import type { PictureRef } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';

import { exportPicture } from '../exportPicture';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICTURE = {} as PictureRef;
const JPEG_URI = 'file:///cache/photo.jpg';

function stubManipulator() {
  const rotatedImage = { width: 960, release: jest.fn() };
  const resizedImage = { saveAsync: jest.fn().mockResolvedValue({ uri: JPEG_URI }), release: jest.fn() };
  const context = {
    rotate: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(rotatedImage).mockResolvedValueOnce(resizedImage),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, rotatedImage, resizedImage };
}

it('returns the URI of the saved file', async () => {
  stubManipulator();

  expect(await exportPicture(PICTURE, 240, 0)).toBe(JPEG_URI);
});

it('rotates by 90 degrees for each quarter turn', async () => {
  const { context } = stubManipulator();

  await exportPicture(PICTURE, 240, 3);

  expect(context.rotate).toHaveBeenCalledWith(270);
});

it.each([
  { maxWidth: 240, expectedWidth: 240 },
  { maxWidth: 1440, expectedWidth: 960 },
])('resizes 960 pixels to $expectedWidth for maxWidth $maxWidth', async ({ maxWidth, expectedWidth }) => {
  const { context } = stubManipulator();

  await exportPicture(PICTURE, maxWidth, 0);

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('releases its native objects when the file cannot be written', async () => {
  const nativeObjects = stubManipulator();
  nativeObjects.resizedImage.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(exportPicture(PICTURE, 240, 0)).rejects.toThrow('No space left');

  Object.values(nativeObjects).forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
});
