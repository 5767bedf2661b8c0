import { DeviceFrameSource } from '../DeviceFrameSource';

const PIXEL = Uint8Array.of(10, 20, 30, 255);

function createSource() {
  const picture = { release: jest.fn() };
  const takePictureAsync = jest.fn().mockResolvedValue(picture);
  const readPixels = jest.fn().mockResolvedValue({ width: 1, height: 1, buffer: PIXEL.buffer });
  const exportPicture = jest.fn();
  const source = new DeviceFrameSource({ takePictureAsync }, { readPixels }, exportPicture);
  return { source, picture, takePictureAsync, readPixels, exportPicture };
}

it('takes a silent picture in memory, with no other option', async () => {
  const { source, takePictureAsync } = createSource();

  await source.captureFrame();

  expect(takePictureAsync).toHaveBeenCalledWith({ pictureRef: true, shutterSound: false });
});

it("returns the picture's pixels", async () => {
  const { source } = createSource();

  const { image } = await source.captureFrame();

  expect(image).toEqual({ width: 1, height: 1, data: PIXEL });
});

it('exports the picture and not its downscaled pixels', async () => {
  const { source, picture, exportPicture } = createSource();
  const frame = await source.captureFrame();

  await frame.exportJpeg(240, 3);

  expect(exportPicture).toHaveBeenCalledWith(picture, 240, 3);
});

it('releases the picture once, with the frame', async () => {
  const { source, picture } = createSource();
  const frame = await source.captureFrame();

  frame.release();

  expect(picture.release).toHaveBeenCalledTimes(1);
});

it('releases a picture whose pixels cannot be read', async () => {
  const { source, picture, readPixels } = createSource();
  readPixels.mockRejectedValue(new Error('Out of memory'));

  await expect(source.captureFrame()).rejects.toThrow('Out of memory');

  expect(picture.release).toHaveBeenCalledTimes(1);
});
