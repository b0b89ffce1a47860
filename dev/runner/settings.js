const os = require('node:os');

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/wardwell_dev?sslmode=disable';
const SERVER_PORT = 8080;
const METRO_PORT = 8081;

function getDatabaseUrl(environment) {
  return environment.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** The database is named after the role, because only its owner can drop it. */
function getE2eDatabaseUrl(environment) {
  const url = new URL(getDatabaseUrl(environment));
  url.pathname = `/wardwell_e2e_${url.username || os.userInfo().username}`;
  return url.href;
}

/** Returns the dev server's settings for a phone that reaches this machine at `hostAddress`. */
function createServerSettings(environment, hostAddress) {
  return {
    DATABASE_URL: getDatabaseUrl(environment),
    LISTEN_ADDRESS: `:${SERVER_PORT}`,
    PUBLIC_URL: `http://${hostAddress}:${SERVER_PORT}`,
    MEDIA_DIRECTORY: '../dev/.data/media',
    APP_REDIRECT_URIS: [
      'hospitalissue://auth',
      `exp://${hostAddress}:${METRO_PORT}/--/auth`,
      `http://${hostAddress}:${METRO_PORT}/auth`,
      `http://localhost:${METRO_PORT}/auth`,
    ].join(','),
  };
}

module.exports = { METRO_PORT, SERVER_PORT, createServerSettings, getE2eDatabaseUrl };
