import { buildQrPayload, parseAreaLink, parseQrPayload } from './qrPayload';

const QR_TOKEN = 'AbCdEfGhIjKlMnOpQrS-_1';

test('builds the payload of a token', () => {
  expect(buildQrPayload(QR_TOKEN)).toBe('hospitalissue://area/AbCdEfGhIjKlMnOpQrS-_1');
});

test('reads the token of a payload', () => {
  expect(parseQrPayload(`hospitalissue://area/${QR_TOKEN}`)).toBe(QR_TOKEN);
});

test.each([
  `https://example.org/area/${QR_TOKEN}`,
  `hospitalissue://area/${QR_TOKEN}/extra`,
  'hospitalissue://area/../me',
  'hospitalissue://area/',
  'hospitalissue://auth?code=1',
  QR_TOKEN,
  undefined,
])('ignores the payload %s', (payload) => {
  expect(parseQrPayload(payload)).toBeNull();
});

test('reads the token of a link with another scheme', () => {
  expect(parseAreaLink(`exp://localhost:8081/--/area/${QR_TOKEN}`)).toBe(QR_TOKEN);
});
