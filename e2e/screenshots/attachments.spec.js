import fs from 'node:fs/promises';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/commonSteps';
import { expect, getFilePath, test } from '../support/fixtures';
import { chooseFromLibrary, tapSystemNotification } from '../support/mediaSteps';

const OVERSIZED_VIDEO_BYTES = 101 * 1024 * 1024;
const TWO_PHOTOS = ['sink-before.jpg', 'sink-after.jpg'];

async function openNewIssue(hospital, openPhone, options) {
  const { qrToken } = await hospital.getDefaultArea();
  return openPhone(await hospital.addUser(), { url: `/area/${qrToken}`, ...options });
}

function captureAround(scrollTarget, name) {
  return captureScreen(scrollTarget.page(), name, { scrollTarget });
}

test('photos: camera, limit and upload', async ({ hospital, openPhone, camera }) => {
  await camera.showImage(await fs.readFile(getFilePath('sink-before.jpg')));
  const page = await openNewIssue(hospital, openPhone);
  await page.getByRole('radio', { name: 'Maintenance' }).click();
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('The sink is leaking.');

  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'capture-photo');

  await getButton(page, 'Take photo').click();
  await captureAround(getButton(page, 'Remove photo 1'), 'attachments-photo');

  await chooseFromLibrary(page, [...TWO_PHOTOS, ...TWO_PHOTOS]);
  await captureAround(page.getByText('You can attach up to 4 photos.'), 'attachments-limit');

  await page.route('**/media', () => {});
  await page.route('**/media', (route) => route.continue(), { times: 2 });
  await getButton(page, 'Submit').click();
  await captureAround(getButton(page, 'Photo 1 of 4'), 'attachments-uploading');
});

test('video: too long, too large and attached', async ({
  hospital,
  openPhone,
  camera,
}, testInfo) => {
  await camera.showImage(await fs.readFile(getFilePath('sink-after.jpg')));
  const assignee = await hospital.addStaff();
  const issue = await hospital.advanceIssue(await hospital.reportIssue(), 'in_progress', {
    assignee,
  });
  const page = await openPhone(assignee, {
    devSettings: { permissions: { notifications: 'denied' } },
  });
  await tapSystemNotification(page, issue);
  await getButton(page, 'Add update').click();

  await getButton(page, 'Camera').click();
  await page.getByRole('tab', { name: 'Video' }).click();
  await captureScreen(page, 'capture-video');
  await getButton(page, 'Close').click();

  await chooseFromLibrary(page, ['video-75s.mp4']);
  await captureAround(page.getByText('This video is too long.'), 'attachments-too-long');

  const oversizedPath = testInfo.outputPath('oversized.mp4');
  await fs.copyFile(getFilePath('video-30s.mp4'), oversizedPath);
  await fs.truncate(oversizedPath, OVERSIZED_VIDEO_BYTES);
  await chooseFromLibrary(page, [oversizedPath]);
  await captureAround(page.getByText('larger than 100 MB'), 'attachments-too-large');

  await chooseFromLibrary(page, ['video-30s.mp4']);
  await captureAround(getButton(page, 'Remove video'), 'attachments-video');
});

test('camera denied, in Spanish', async ({ hospital, openPhone }) => {
  const page = await openNewIssue(hospital, openPhone, { permissions: [], locale: 'es-ES' });

  await getButton(page, 'Cámara').click();

  await captureAround(getButton(page, 'Abrir ajustes'), 'attachments-camera-denied');
});

test('library denied, in Hindi', async ({ hospital, openPhone }) => {
  const devSettings = { permissions: { library: 'denied' } };
  const page = await openNewIssue(hospital, openPhone, { devSettings, locale: 'hi-IN' });

  await getButton(page, 'गैलरी').click();

  await captureAround(page.getByText('फ़ोटो की अनुमति बंद है।'), 'attachments-library-denied');
});
