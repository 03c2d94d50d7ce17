import type { TopicDetail, TopicStory, TopicWord } from '@/lib/api/schema';

export function buildTopicWord(lemma: string): TopicWord {
  return {
    lemma,
    partOfSpeech: 'noun',
    article: 'la',
    gender: 'feminine',
    translation: `meaning of ${lemma}`,
    example: `Quiero la ${lemma}.`,
  };
}

export function buildStory(): TopicStory {
  return {
    level: 'beginner',
    title: { text: 'El mercado', translation: 'The market' },
    sentences: [
      { text: 'Ana compra fruta.', translation: 'Ana buys fruit.' },
      { text: 'Leo come pan.', translation: 'Leo eats bread.' },
      { text: 'Vuelven a casa.', translation: 'They go home.' },
    ],
  };
}

export function buildTopic(overrides: Partial<TopicDetail> = {}): TopicDetail {
  return {
    id: '3b1f6c52-8a0d-4e7b-9c41-5d2e7f8a9b10',
    title: 'Food',
    spanishTitle: 'La comida',
    description: null,
    isFree: true,
    isCustom: false,
    status: 'ready',
    failureMessage: null,
    photo: null,
    language: 'en',
    photoObjects: [],
    content: { words: [buildTopicWord('fruta')], phrases: [], stories: [buildStory()] },
    ...overrides,
  };
}
