import { appendPhrase, getInitials, matchesSearch } from './text';

describe('matchesSearch', () => {
  test('ignores case and accents', () => {
    expect(matchesSearch('JOSE nunez', 'José Núñez')).toBe(true);
  });

  test('finds words in different fields', () => {
    expect(matchesSearch('facil maya', 'Maya Rao', 'Facilities')).toBe(true);
  });

  test('requires every word', () => {
    expect(matchesSearch('maya omar', 'Maya Rao')).toBe(false);
  });

  test('treats an absent field as empty', () => {
    expect(matchesSearch('undefined', 'Maya Rao', undefined)).toBe(false);
  });

  test('keeps Devanagari vowel signs', () => {
    expect(matchesSearch('काम', 'कम')).toBe(false);
  });
});

test.each([
  ['', 'On my way.'],
  ['Found it. ', 'Found it. On my way.'],
  ['On my way.', 'On my way.'],
])('appendPhrase to "%s" gives "%s"', (text, expected) => {
  expect(appendPhrase(text, 'On my way.')).toBe(expected);
});

test.each([
  ['Maya', 'M'],
  ['Dr. Maya Rao', 'MR'],
  ['J. Smith', 'JS'],
  ['ana de la cruz', 'AC'],
  ['', ''],
])('getInitials("%s") is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
