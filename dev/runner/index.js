/** `npm run dev`: starts the dev server, then Expo. When either process exits, both stop. */
const { spawn, spawnSync } = require('node:child_process');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: waitForDelay } = require('node:timers/promises');
const { findHostAddress } = require('./findHostAddress');
const { METRO_PORT, SERVER_PORT, createServerSettings } = require('./settings');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
const SERVER_FILE_NAME = process.platform === 'win32' ? 'dev-server.exe' : 'dev-server';
const SERVER_BINARY = path.join(REPOSITORY_ROOT, 'build', SERVER_FILE_NAME);
const POLL_INTERVAL_MS = 200;

const children = new Set();
let isStopping = false;

function stopChildren() {
  isStopping = true;
  for (const child of children) child.kill('SIGINT');
}

function startChild(command, commandArguments, { cwd, settings }) {
  const env = { ...process.env, ...settings };
  const child = spawn(command, commandArguments, { cwd, env, stdio: 'inherit' });
  children.add(child);
  child.on('exit', (exitCode) => {
    children.delete(child);
    if (isStopping) return;
    process.exitCode = exitCode ?? 1;
    stopChildren();
  });
}

function buildServer() {
  const { error, status } = spawnSync('go', ['build', '-o', SERVER_BINARY, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) console.error(`Cannot run "go" (${error.code}). Install Go and add it to PATH.`);
  if (status !== 0) process.exit(1);
}

async function waitForServer() {
  while (!isStopping) {
    await waitForDelay(POLL_INTERVAL_MS);
    const response = await fetch(`http://127.0.0.1:${SERVER_PORT}/readyz`).catch(() => null);
    if (response?.ok) return;
  }
}

async function main() {
  const hostAddress = process.env.DEV_HOST || findHostAddress(os.networkInterfaces());
  buildServer();
  process.on('SIGINT', stopChildren);
  process.on('SIGTERM', stopChildren);

  startChild(SERVER_BINARY, [], {
    cwd: SERVER_DIRECTORY,
    settings: createServerSettings(process.env, hostAddress),
  });
  await waitForServer();
  if (isStopping) return;

  const expoArguments = ['start', '--port', `${METRO_PORT}`, ...process.argv.slice(2), 'dev'];
  startChild(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: REPOSITORY_ROOT,
    settings: { REACT_NATIVE_PACKAGER_HOSTNAME: hostAddress },
  });
}

main();
