import { captureScreen } from '../support/captureScreen';
import { getButton, getVisibleText } from '../support/commonSteps';
import { expect, test } from '../support/fixtures';
import { arrangeIssueWithMedia, tapSystemNotification } from '../support/mediaSteps';

const WITHOUT_BANNERS = { devSettings: { permissions: { notifications: 'denied' } } };

function firePush(page, message) {
  return page.evaluate((push) => globalThis.wardwellDev.firePush(push), message);
}

test('gallery, viewer and removal', async ({ hospital, openPhone }) => {
  const { issue } = await arrangeIssueWithMedia(hospital);
  const page = await openPhone(hospital.admin, WITHOUT_BANNERS);
  await tapSystemNotification(page, issue);
  await expect(getButton(page, 'Photo 3 of 3')).toBeVisible();
  await captureScreen(page, 'media-gallery');

  await getButton(page, 'Photo 2 of 3').click();
  await captureScreen(page, 'media-viewer-photo');

  await getButton(page, 'Remove photo').click();
  await captureScreen(page, 'media-viewer-remove');

  await getButton(page.getByRole('alertdialog'), 'Remove').click();
  await getButton(page, 'Play video, 0:30').scrollIntoViewIfNeeded();
  await captureScreen(page, 'media-timeline');

  await getButton(page, 'Open full screen').click();
  await expect(page.locator('video')).toBeVisible();
  await captureScreen(page, 'media-viewer-video');
});

test('files that fail to load', async ({ hospital, openPhone }) => {
  const { issue } = await arrangeIssueWithMedia(hospital);
  const page = await openPhone(hospital.admin, WITHOUT_BANNERS);
  await page.route('**/media/*', (route) => route.abort());
  await tapSystemNotification(page, issue);

  await getButton(page, 'Play video, 0:30').click();
  await getButton(page, 'Photo 1 of 2').scrollIntoViewIfNeeded();
  await captureScreen(page, 'media-timeline-failed');

  await getButton(page, 'Photo 1 of 2').click();
  await captureScreen(page, 'media-viewer-failed');
});

test('notification banner and unexpected error', async ({ hospital, openPhone }) => {
  const page = await openPhone(hospital.admin);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await hospital.reportIssue();
  await expect(getButton(page, 'Dismiss notification')).toBeVisible();
  await captureScreen(page, 'notification-banner');

  // React cannot render an object as text, so this message reaches the error boundary.
  await firePush(page, { title: {}, body: '' });
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'unexpected-error');

  await getButton(page, 'Restart Wardwell').dispatchEvent('click');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});
