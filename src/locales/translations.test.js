import fs from 'node:fs';
import path from 'node:path';

import { languageNames, resources } from '.';
import { CATEGORIES, LOCALES, STATUSES } from '../api/contract';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|many|other)$/;
// Captures a quoted key, and `${` if the rest of the key is computed.
const KEY_USE_PATTERN = new RegExp(
  `['\`]((?:${Object.keys(resources.en).join('|')}):[\\w.]*)(\\$\\{)?`,
  'g',
);

function flattenEntries(tree, prefix) {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

/** Returns the texts of `language` by `namespace:key`. */
function getTexts(language) {
  return Object.fromEntries(
    Object.entries(resources[language]).flatMap(([namespace, tree]) =>
      flattenEntries(tree, `${namespace}:`),
    ),
  );
}

// Only Spanish has the `many` plural form, for exact millions.
function getKeys(language) {
  return Object.keys(getTexts(language))
    .filter((key) => !key.endsWith('_many'))
    .sort();
}

function getPlaceholders(text) {
  return [...new Set(text.match(/(?<=\{\{)\w+/g))].sort().join();
}

function findKeyUses() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'))
    .map((filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => [...source.matchAll(KEY_USE_PATTERN)])
    .map(([, key, computedPart]) => ({ key, isPrefix: Boolean(computedPart) }));
}

function matchesKeyUse(definedKey, { key, isPrefix }) {
  return isPrefix
    ? definedKey.startsWith(key)
    : definedKey === key || definedKey.startsWith(`${key}.`);
}

const englishTexts = getTexts('en');
const definedKeys = getKeys('en').map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''));

test('offers every locale of the API contract', () => {
  expect(Object.keys(languageNames)).toEqual(LOCALES);
});

describe.each(LOCALES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has the same keys as English', () => {
    expect(getKeys(language)).toEqual(getKeys('en'));
  });

  test('has the same placeholders as English', () => {
    const mismatchedEntries = Object.entries(getTexts(language)).filter(
      ([key, text]) =>
        key in englishTexts && getPlaceholders(text) !== getPlaceholders(englishTexts[key]),
    );
    expect(mismatchedEntries).toEqual([]);
  });
});

test('defines every key that the code uses', () => {
  const undefinedUses = findKeyUses().filter(
    (keyUse) => !definedKeys.some((key) => matchesKeyUse(key, keyUse)),
  );
  expect(undefinedUses).toEqual([]);
});

test('names every category and status of the API contract', () => {
  const expectedKeys = [
    ...CATEGORIES.map((category) => `issue:category.${category}`),
    ...STATUSES.map((status) => `issue:status.${status}`),
  ];
  expect(definedKeys).toEqual(expect.arrayContaining(expectedKeys));
});
