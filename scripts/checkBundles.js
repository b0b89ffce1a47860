/** Fails if an exported production bundle is too large or contains development code. */
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '../build/bundles');
const MAX_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing)\//;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function findProblems(byteCount, sources) {
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/src/App.js')) problems.push('source map does not list /src/App.js');
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return problems;
}

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const byteCount = fs.statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
  console.log(`${platform} bundle: ${byteCount} bytes`);

  for (const problem of findProblems(byteCount, readJson(`${bundle}.map`).sources)) {
    console.error(`${platform} bundle: ${problem}`);
    process.exitCode = 1;
  }
}
