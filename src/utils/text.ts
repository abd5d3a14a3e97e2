/** Counts the Unicode code points of trimmed `text`, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
