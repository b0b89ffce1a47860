import QRCode from 'qrcode';
import { buildQrPayload } from '../../src/utils/qrPayload';
import { interceptRequests } from '../support/adminScenario';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/commonSteps';
import { TestHospital } from '../support/TestHospital';
import { expect, test } from '../support/userFixtures';
import { arrangeReports } from '../support/userScenario';
import { getHeading, openMyIssues, WITHOUT_BANNERS } from '../support/userSteps';

async function restartCamera(page) {
  await openMyIssues(page);
  await page.getByRole('tab', { name: 'Report' }).click();
}

/** Shows `payload` in the viewfinder, which is above the centre of the camera's frame. */
async function pointCameraAt(page, camera, payload) {
  const source = await QRCode.toDataURL(payload, { scale: 5, margin: 3 });
  await camera.renderFrame(`<img src="${source}" style="margin-top: -100px; border-radius: 12px">`);
  await restartCamera(page);
}

test('Scan with the camera', async ({ hospital, camera, openPhone, reporter, area }) => {
  await hospital.reportIssue({ reporter, area });
  const page = await openPhone(reporter);
  await expect(getHeading(page, 'Scan the code')).toBeVisible();
  await pointCameraAt(page, camera, 'A payload that the scanner ignores');
  await expect.poll(() => page.locator('video').evaluate((video) => video.videoWidth)).toBeTruthy();
  await captureScreen(page, 'user-scan');

  await pointCameraAt(page, camera, buildQrPayload('UnregisteredToken_0001'));
  await expect(page.getByText('This code is not registered.')).toBeVisible();
  await captureScreen(page, 'user-scan-not-registered');

  const otherHospital = await TestHospital.create({ name: 'Hillcrest Infirmary' });
  const otherArea = await otherHospital.addArea();
  await pointCameraAt(page, camera, buildQrPayload(otherArea.qrToken));
  await expect(page.getByText('This code belongs to another hospital.')).toBeVisible();
  await captureScreen(page, 'user-scan-other-hospital');

  const lookupPromise = new Promise((resolve) => page.route('**/areas/by-token/*', resolve));
  await pointCameraAt(page, camera, buildQrPayload(area.qrToken));
  const lookupRoute = await lookupPromise;
  await captureScreen(page, 'user-scan-checking');

  await lookupRoute.continue();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Report a problem here')).toBeVisible();
  await captureScreen(page, 'user-scan-repeated');

  await camera.renderFrame('<div style="position: fixed; inset: 0; background: white"></div>');
  await restartCamera(page);
  await page.context().setOffline(true);
  await getButton(page, 'Turn the torch on').click();
  await captureScreen(page, 'user-scan-offline');
});

test('camera not yet asked for, and the hospital list', async ({ openPhone, reporter }) => {
  const page = await openPhone(reporter, { permissions: undefined });
  await expect(getButton(page, 'Turn on the camera')).toBeVisible();
  await captureScreen(page, 'user-scan-permission');

  // Every test adds a hospital of the same name.
  await page.route('**/hospitals', async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    const hospitalsByName = new Map(items.map((item) => [item.name, item]));
    await route.fulfill({
      response,
      json: { items: [...hospitalsByName.values()], nextCursor: null },
    });
  });
  await getButton(page, 'Choose the area from a list').click();
  await expect(getHeading(page, 'Which hospital are you in?')).toBeVisible();
  await captureScreen(page, 'user-picker-hospitals');
});

test('camera denied, and the area list', async ({ hospital, openPhone, reporter, assignee }) => {
  await arrangeReports(hospital, { reporter, assignee });
  const page = await openPhone(reporter, {
    url: 'about:blank',
    permissions: [],
    ...WITHOUT_BANNERS,
  });
  const { failRequests, restoreRequests } = await interceptRequests(page, '/areas');
  await page.goto('/');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'user-scan-denied');

  await getButton(page, 'Choose the area from a list').click();
  await captureScreen(page, 'user-picker-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'user-picker-error');

  await restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Main Entrance')).toBeVisible();
  await captureScreen(page, 'user-picker');

  await page.getByRole('searchbox').fill('pharmacy');
  await captureScreen(page, 'user-picker-no-match');
});

test('a camera that fails, and no areas', async ({ hospital, openPhone, reporter, area }) => {
  await hospital.reportIssue({ reporter, area });
  await callApi(hospital.admin, 'PATCH', `/areas/${area.id}`, { active: false });
  const page = await openPhone(reporter, { url: 'about:blank' });
  await page.addInitScript(() => {
    globalThis.navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('camera busy'));
  });
  await page.goto('/');
  await expect(getHeading(page, 'The camera did not start')).toBeVisible();
  await captureScreen(page, 'user-scan-camera-failed');

  await getButton(page, 'Choose the area from a list').click();
  await expect(getHeading(page, 'No areas yet')).toBeVisible();
  await captureScreen(page, 'user-picker-empty');
});
