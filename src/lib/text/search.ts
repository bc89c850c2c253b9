import { normalizeDigits } from '../numbers/index.ts';

// Decomposition also separates the hamza and madda from أ إ آ, which leaves ا.
const DIACRITICS_AND_TATWEEL = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06edـ]/g;
const APOSTROPHES_AND_JOINERS = /['‘’`\u200c\u200d]/g;

/**
 * Folds case, diacritics, tatweel, digits and interchangeable Arabic letters, including the forms
 * of heh, kaf and yeh that Persian and Urdu keyboards type.
 */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(APOSTROPHES_AND_JOINERS, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ةہھ]/g, 'ه')
    .replace(/ک/g, 'ك')
    .replace(/[ىی]/g, 'ي');
}

/** Returns the normalized words of `query`. */
export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/**
 * Returns a predicate that is true for text containing every word of `query`. The predicate takes
 * the output of `normalizeSearchText`, so that callers can normalize a long list once.
 */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = splitSearchWords(query);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
