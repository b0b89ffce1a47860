const { createServerSettings, getE2eDatabaseUrl } = require('./settings');

test('replaces only the database name of DATABASE_URL', () => {
  const environment = { DATABASE_URL: 'postgres://ada:secret@localhost:6000/main?sslmode=require' };

  expect(getE2eDatabaseUrl(environment)).toBe(
    'postgres://ada:secret@localhost:6000/wardwell_e2e_ada?sslmode=require',
  );
});

test('derives PUBLIC_URL from the host address', () => {
  expect(createServerSettings({}, '192.0.2.5').PUBLIC_URL).toBe('http://192.0.2.5:8080');
});

test('allows the redirect URI of Expo Go', () => {
  const redirectUris = createServerSettings({}, '192.0.2.5').APP_REDIRECT_URIS.split(',');

  expect(redirectUris).toContain('exp://192.0.2.5:8081/--/auth');
});
