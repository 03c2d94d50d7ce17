export type Box = 1 | 2 | 3 | 4 | 5;

export type WordSense = {
  lemma: string;
  partOfSpeech: string;
  article: string | null;
  gender: string | null;
  translation: string;
};

export type SavedWord = WordSense & {
  id: string;
  translationLanguage: string;
  example: string;
  exampleForm: string | null;
  sourceLessonId: string | null;
  photo: { id: string; width: number; height: number } | null;
  position: { x: number; y: number } | null;
  box: Box;
  dueAt: string;
  lapseCount: number;
  createdAt: string;
};

export type WordSchedule = Pick<SavedWord, 'box' | 'dueAt' | 'lapseCount'>;

/** Returns the lemma with its article, such as "la taza". */
export function formatHeadword({ article, lemma }: Pick<WordSense, 'article' | 'lemma'>): string {
  return article ? `${article} ${lemma}` : lemma;
}
