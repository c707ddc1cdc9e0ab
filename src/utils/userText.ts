/** Returns `text` as the server stores it: trimmed, on one line and without control characters. */
export function normalizeText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Counts the code points of the normalized `text`, as the server does for its length limits. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}
