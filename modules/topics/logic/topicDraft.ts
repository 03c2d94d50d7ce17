import { z } from 'zod/v3';

const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 300;

export const topicDraftSchema = z.object({ title: z.string(), description: z.string() });

export type TopicDraft = z.infer<typeof topicDraftSchema>;

export const EMPTY_DRAFT: TopicDraft = { title: '', description: '' };

/** Counts as the server does: code points, after composing accents and collapsing whitespace. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim().replace(/\s+/g, ' ')].length;
}

/** Returns the message for each invalid field. */
export function validateDraft({ title, description }: TopicDraft): Partial<TopicDraft> {
  const errors: Partial<TopicDraft> = {};
  const titleLength = countCharacters(title);
  if (titleLength < MIN_TITLE_LENGTH || titleLength > MAX_TITLE_LENGTH) {
    errors.title = `Use ${MIN_TITLE_LENGTH} to ${MAX_TITLE_LENGTH} characters.`;
  }
  if (countCharacters(description) > MAX_DESCRIPTION_LENGTH) {
    errors.description = `Use up to ${MAX_DESCRIPTION_LENGTH} characters.`;
  }
  return errors;
}
