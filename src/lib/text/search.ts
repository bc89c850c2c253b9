import { normalizeDigits } from '../numbers/index.ts';

// Decomposition also separates the hamza and madda from أ إ آ, which leaves ا.
const DIACRITICS_AND_TATWEEL = /[\u0300-\u036f\u064b-\u065f\u0670ـ]/g;
const APOSTROPHES = /['‘’`]/g;

/** Folds case, diacritics, tatweel, digits and interchangeable Arabic letters. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(APOSTROPHES, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي');
}

/**
 * Returns a predicate that is true for text containing every word of `query`. The predicate takes
 * the output of `normalizeSearchText`, so that callers can normalize a long list once.
 */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
