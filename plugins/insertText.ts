/**
 * Inserts `text` before the first `anchor` in a generated native file, unless it is already there.
 * Throws when `anchor` is missing, which means that Expo's project template has changed.
 */
export function insertText(contents: string, anchor: string, text: string): string {
  if (contents.includes(text)) {
    return contents;
  }
  const index = contents.indexOf(anchor);
  if (index === -1) {
    throw new Error(`The native project template has no "${anchor}" to insert before`);
  }
  return contents.slice(0, index) + text + contents.slice(index);
}
