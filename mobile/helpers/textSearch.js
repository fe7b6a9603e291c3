function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\p{Mark}\p{Punctuation}\s]/gu, '')
    .toLowerCase()
    .replaceAll('œ', 'oe');
}

/**
 * @param {string[]} texts The searchable fields of one record.
 * @param {string} query As typed; an empty query matches every record.
 * @returns {boolean} Whether each word of `query` occurs in one of `texts`, ignoring case, accents
 *   and punctuation.
 */
export function matchesQuery(texts, query) {
  const normalizedTexts = texts.map(normalizeSearchText);
  return query
    .split(/\s+/)
    .map(normalizeSearchText)
    .every((word) => normalizedTexts.some((text) => text.includes(word)));
}
