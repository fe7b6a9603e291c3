import { deburr } from 'es-toolkit/string';

/**
 * @param {string} name A city's name or the start of one, such as `St-Étienne`.
 * @returns {string} Lower-case words without accents or punctuation, such as `saint etienne`.
 */
export function normalizeCityName(name) {
  return deburr(name)
    .toLowerCase()
    .replace(/['’]s\b/g, 's')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\bst(e?) /g, 'saint$1 ')
    .trim();
}
