import i18n from '../../../locales';
import { buildAccount, buildArea, TEST_QR_TOKEN } from '../../../testing/factories';
import { getSignContent } from './signContent';
import { buildSignsHtml } from './signHtml';

function buildHtml({ signCount = 1, areaFields, accountFields, language = 'en', ...options } = {}) {
  const area = buildArea({ qrToken: TEST_QR_TOKEN, ...areaFields });
  const sign = getSignContent(i18n.getFixedT(language), area, buildAccount(accountFields));
  return buildSignsHtml(Array(signCount).fill(sign), { language, ...options });
}

test('has one page for each sign', async () => {
  const html = await buildHtml({ signCount: 12 });

  expect(html.match(/class="page"/g)).toHaveLength(12);
});

test('escapes the area, floor and hospital names', async () => {
  const html = await buildHtml({
    areaFields: { name: '<b>A&E</b>', floor: '<!--' },
    accountFields: { hospitalName: '</section>' },
  });

  expect(html).toContain('<h2>&lt;b&gt;A&amp;E&lt;/b&gt;</h2>');
  expect(html).toContain('<p>&lt;!-- · &lt;/section&gt;</p>');
});

test('the 33 modules of the area code have a quiet zone of 4 on each side', async () => {
  expect(await buildHtml()).toMatch(/class="area-code"><svg[^>]* viewBox="0 0 41 41"/);
});

test('has no download code without appDownloadUrl', async () => {
  expect(await buildHtml()).not.toContain('Get the app');
});

test('has a download code with appDownloadUrl', async () => {
  const html = await buildHtml({ accountFields: { appDownloadUrl: 'https://example.org/app' } });

  expect(html).toMatch(/class="download"><svg.*Get the app/s);
});

test('is written in the given language', async () => {
  expect(await buildHtml({ language: 'es' })).toMatch(/lang="es".*¿Ve algún problema\?/s);
});

test('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await buildHtml({ signCount: 12, onProgress });

  expect(onProgress.mock.calls).toEqual([[5], [10], [12]]);
});

test('stops when the signal is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  expect(await buildHtml({ signCount: 12, onProgress, signal: controller.signal })).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});
