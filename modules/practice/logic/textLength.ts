/** Returns the length of the longest run of `text` that cannot wrap. */
export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(' ').map((word) => word.length));
}
