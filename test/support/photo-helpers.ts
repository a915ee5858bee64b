import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

/** 3200 by 2400 pixels, with EXIF orientation 6 (portrait) and a GPS position. */
export const JPEG_FILE = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync('test/fixtures/photos/rotated-with-gps.jpg'),
};

/** Picks `files` in the open editor and waits until they have been processed. */
export async function choosePhotos(app, files = [JPEG_FILE]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose photos');
  await (await fileChooser).setFiles(files);
  await expect(app.getButton('Save')).toBeEnabled();
}
