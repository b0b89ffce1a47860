/** With E2E_DEV_SERVERS=1 the tests use a running `npm run dev` instead of starting servers. */
const USES_DEV_SERVERS = process.env.E2E_DEV_SERVERS === '1';

const API_URL = USES_DEV_SERVERS ? 'http://localhost:8080' : 'http://localhost:8090';
const APP_URL = USES_DEV_SERVERS ? 'http://localhost:8081' : 'http://localhost:8091';

module.exports = { API_URL, APP_URL, USES_DEV_SERVERS };
