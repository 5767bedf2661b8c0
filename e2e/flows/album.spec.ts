import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { seedSettings } from '@/test/device';
import { seedPlan } from '@/test/membership';
import { buildPhoto, seedPhotos } from '@/test/photos';

import { test } from '../support/fixtures';
import { pressControl } from '../support/openApp';
import { openCalendar, openCollage } from '../support/photos';

const BLUE_PHOTO_URI = `data:image/svg+xml;base64,${btoa(
  '<svg xmlns="http://www.w3.org/2000/svg" width="30" height="40"><path d="M0 0h30v40H0z" fill="blue"/></svg>',
)}`;

function openCalendarWithBluePhoto(page: Page) {
  return openCalendar(page, (device) => {
    const photo = buildPhoto('2027-01-15T07:01');
    seedPlan(device, 'lifetimeSvip');
    seedSettings(device, { frameId: 4 });
    seedPhotos(device, [photo]);
    device.photoFiles.files.set(photo.filePath, BLUE_PHOTO_URI);
  });
}

async function saveImage(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Save to album')]);
  const imagePath = test.info().outputPath('saved.jpg');
  await download.saveAs(imagePath);

  const { width, height } = await sharp(imagePath).metadata();
  const center = { left: Math.round(width / 2), top: Math.round(height / 2), width: 1, height: 1 };
  const [red, green, blue] = await sharp(imagePath).extract(center).raw().toBuffer();
  return { width, isCenterBlue: red < 10 && green < 10 && blue > 245 };
}

test('saves a framed photo 1200 px wide with the photo in it', async ({ page }) => {
  await openCalendarWithBluePhoto(page);
  await pressControl(page, /^Friday 15/);

  expect(await saveImage(page)).toEqual({ width: 1200, isCenterBlue: true });
});

test('saves a collage with its photo in it', async ({ page }) => {
  await openCalendarWithBluePhoto(page);
  await pressControl(page, 'Monthly collage');

  expect(await saveImage(page)).toMatchObject({ isCenterBlue: true });
});

test('saves a collage of 90 photos 1200 px wide', async ({ page }) => {
  await openCollage(page, 90);

  expect(await saveImage(page)).toMatchObject({ width: 1200 });
});
