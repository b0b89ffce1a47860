/** Writes the OpenAPI file's `x-limits`, which orval ignores, as named JavaScript exports. */
const fs = require('node:fs');
const path = require('node:path');
const yaml = require('yaml');

const contractPath = path.join(__dirname, '../server/openapi.yaml');
const outputPath = path.join(__dirname, '../src/api/generated/limits.js');

const limits = yaml.parse(fs.readFileSync(contractPath, 'utf8'))['x-limits'];
const lines = [
  '// Generated from server/openapi.yaml by `npm run generate`. Do not edit.',
  ...Object.entries(limits).map(([name, value]) => `export const ${name} = ${value};`),
];
fs.writeFileSync(outputPath, `${lines.join('\n')}\n`);
