/** Keeps signed numbers, URLs, paths and phone numbers in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Isolates `text` in the direction of its first letter. */
export function isolateFirstStrong(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Direction controls and the zero-width space, which copied Arabic text often contains. */
const MARK = '[\\u061c\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069]';
const ALL_MARKS = new RegExp(MARK, 'g');
const OUTER_MARKS = new RegExp(`^\\s*${MARK}+|${MARK}+\\s*$`, 'g');

/** Removes the invisible characters that reorder text, and that could disguise an extension. */
export function removeDirectionMarks(text: string): string {
  return text.replace(ALL_MARKS, '');
}

/** Removes the marks at the start and the end of `text`, with any whitespace outside them. */
export function trimDirectionMarks(text: string): string {
  return text.replace(OUTER_MARKS, '');
}

const ARABIC_LETTER = /[\u0621-\u064A]/;
const ARABIC_BEFORE_LATIN = /^[^A-Za-z\u0621-\u064A]*[\u0621-\u064A].*[A-Za-z]/;
const ISOLATED_RUNS = /[\u2066-\u2068][^\u2069]*\u2069/g;
const LATIN_BEFORE_ARABIC = /^[^A-Za-z\u0621-\u064A]*[A-Za-z].*[\u0621-\u064A]/;

/** Prefixes a right-to-left mark to Arabic `text` whose first letter outside an isolate is Latin. */
export function markRightToLeft(text: string): string {
  return LATIN_BEFORE_ARABIC.test(text.replace(ISOLATED_RUNS, '')) ? `\u200F${text}` : text;
}

/** Keeps an Arabic `value` from reordering the English words and numbers around it. */
export function isolateArabic(value: string): string {
  return ARABIC_LETTER.test(value.replace(ISOLATED_RUNS, '')) ? isolateFirstStrong(value) : value;
}

/** Keeps `text` that starts in Arabic and has Latin words in order inside an English screen. */
export function isolateArabicSentence(text: string): string {
  return ARABIC_BEFORE_LATIN.test(text.replace(ISOLATED_RUNS, '')) ? isolateArabic(text) : text;
}
