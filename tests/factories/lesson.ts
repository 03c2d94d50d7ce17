import type { GapItem, LessonContent, LessonDetail, SentenceItem } from '@/lib/api/schema';

export function buildGapItem(overrides: Partial<GapItem> = {}): GapItem {
  return {
    before: 'El café ',
    after: ' en la taza.',
    acceptedAnswers: ['está'],
    options: ['esta', 'está', 'son'],
    hint: 'estar',
    translation: 'The coffee is in the cup.',
    ...overrides,
  };
}

export function buildSentenceItem(overrides: Partial<SentenceItem> = {}): SentenceItem {
  return {
    sentence: 'La taza y la mesa.',
    translation: 'The cup and the table.',
    tiles: ['mesa', 'la', 'y', 'taza', 'la'],
    acceptedOrders: [['la', 'taza', 'y', 'la', 'mesa']],
    tip: { title: 'Articles', text: 'Each noun takes its own article.' },
    ...overrides,
  };
}

export function buildLessonContent(overrides: Partial<LessonContent> = {}): LessonContent {
  return {
    gapFill: [buildGapItem(), buildGapItem({ before: 'El té ' })],
    reading: {
      title: 'El café de Marta',
      text: 'Marta toma un café.',
      questions: [{ question: '¿Qué toma Marta?', options: ['Té', 'Café'], answer: 'Café' }],
    },
    sentences: [buildSentenceItem()],
    describe: { text: '¿Qué ves?', translation: 'What do you see?', starters: ['Veo…'] },
    opener: { text: '¿Te gusta?', translation: 'Do you like it?', starters: [] },
    turnCount: 4,
    ...overrides,
  };
}

export function buildLesson(overrides: Partial<LessonDetail> = {}): LessonDetail {
  return {
    id: '3f1c9a52-6f0e-4a57-8f43-0b7d1c2e9a10',
    title: 'Un café solo',
    status: 'ready',
    level: 'A2',
    language: 'en',
    topicId: null,
    photo: { id: 'c1a7e0d4-2b3f-4c5d-8e9f-0a1b2c3d4e5f', width: 1280, height: 853 },
    currentStep: 1,
    score: null,
    startedAt: '2027-01-11T09:00:00Z',
    completedAt: null,
    failure: null,
    objects: [],
    content: buildLessonContent(),
    stepResults: [],
    correction: null,
    turns: [],
    ...overrides,
  };
}
