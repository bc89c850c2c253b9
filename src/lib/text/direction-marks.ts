/** Text copied from Arabic documents and chat apps brings these, and the zero-width space, along. */
const MARK = '[\\u061c\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069]';
const ALL_MARKS = new RegExp(MARK, 'g');
const OUTER_MARKS = new RegExp(`^\\s*${MARK}+|${MARK}+\\s*$`, 'g');

export function removeDirectionMarks(text: string): string {
  return text.replace(ALL_MARKS, '');
}

/** Removes the marks at the start and the end of `text`, with any whitespace outside them. */
export function trimDirectionMarks(text: string): string {
  return text.replace(OUTER_MARKS, '');
}
