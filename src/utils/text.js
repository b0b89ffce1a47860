// The combining marks of Latin script. Devanagari vowel signs are outside this range.
const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;

function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

function normalizeForSearch(text) {
  return text.normalize('NFD').replace(LATIN_ACCENT_PATTERN, '').toLowerCase();
}

/** Reports whether every word of `searchText` occurs in `fields`, ignoring case and accents. */
export function matchesSearch(searchText, ...fields) {
  const searchableText = normalizeForSearch(fields.join(' '));
  return splitWords(normalizeForSearch(searchText)).every((word) => searchableText.includes(word));
}

/** Appends `phrase` to `text` unless `text` already contains it. */
export function appendPhrase(text, phrase) {
  return text.includes(phrase) ? text : `${text.trim()} ${phrase}`.trim();
}

/** Returns the initials of the first and last words of `name`, skipping a title such as "Dr.". */
export function getInitials(name) {
  const words = splitWords(name.replace(/^\S{2,}\.\s+/, ''));
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(([initial]) => initial.toUpperCase()).join('');
}
