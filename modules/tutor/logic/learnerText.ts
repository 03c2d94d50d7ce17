/** The API's limit for one description or message, in characters. */
export const MAX_LEARNER_TEXT_LENGTH = 1000;

/** Appends a transcript or a sentence starter to `text`, within the API's length limit. */
export function appendText(text: string, addition: string): string {
  const joinedText = `${text.trimEnd()} ${addition}`.trimStart();
  // Truncation must not leave the first half of a surrogate pair, which the API rejects.
  return joinedText.slice(0, MAX_LEARNER_TEXT_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

/** Replaces the trailing ellipsis of a sentence starter with a space. */
export function expandStarter(starter: string): string {
  return `${starter.replace(/[\s.…]+$/, '')} `;
}
