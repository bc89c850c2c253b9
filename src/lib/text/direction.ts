/** Keeps signed numbers, URLs, paths and phone numbers in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
