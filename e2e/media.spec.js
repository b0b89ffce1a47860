import { callApi } from './support/api';
import { getButton, getVisibleText } from './support/commonSteps';
import { expect, test } from './support/fixtures';
import {
  arrangeIssueWithMedia,
  chooseFromLibrary,
  tapSystemNotification,
} from './support/mediaSteps';

async function openIssueWithMedia(hospital, openPhone) {
  const { issue } = await arrangeIssueWithMedia(hospital);
  const page = await openPhone(hospital.admin, {
    devSettings: { permissions: { notifications: 'denied' } },
  });
  await tapSystemNotification(page, issue);
  return { page, issue };
}

test('a photo that is too wide and a PNG are converted, and the server accepts them', async ({
  hospital,
  openPhone,
}) => {
  const { qrToken } = await hospital.addArea();
  const page = await openPhone(await hospital.addUser(), { url: `/area/${qrToken}` });
  await page.getByRole('radio', { name: 'Cleaning' }).click();
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('There is a spill.');

  await chooseFromLibrary(page, ['too-wide.jpg', 'png-named-jpg.jpg']);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, 'You reported this')).toBeVisible();
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
});

test('the viewer opens at the tapped photo and zooms on a double tap', async ({
  hospital,
  openPhone,
}) => {
  const { page } = await openIssueWithMedia(hospital, openPhone);
  await getButton(page, 'Photo 2 of 3').click();
  const photo = page.getByRole('img', { name: 'Photo', exact: true });
  await expect(photo).toBeInViewport({ ratio: 0.99 });
  const { width } = await photo.boundingBox();

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * width);
});

test('a video plays in the timeline', async ({ hospital, openPhone }) => {
  const { page } = await openIssueWithMedia(hospital, openPhone);

  await getButton(page, 'Play video, 0:30').click();

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('an admin removes a photo, and the timeline marks it', async ({ hospital, openPhone }) => {
  const { page, issue } = await openIssueWithMedia(hospital, openPhone);
  await getButton(page, 'Photo 1 of 2').click();

  await getButton(page, 'Remove photo').click();
  await getButton(page.getByRole('alertdialog'), 'Remove').click();

  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await expect(getVisibleText(page, 'Photo removed').first()).toBeVisible();
  await expect(callApi(hospital.admin, 'GET', `/media/${issue.media[3].id}`)).rejects.toThrow(
    'media_removed',
  );
});
