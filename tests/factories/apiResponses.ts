import type { DailyPhotoDetail, LessonDetail, VoiceCatalog } from '@/lib/api/schema';
import { formatLocalDate } from '@/lib/dates/localTime';

import { buildLesson } from './lesson';
import { buildMe } from './me';
import { buildSavedWord } from './savedWord';
import { buildTopic, buildTopicWord } from './topic';

const PHOTO = buildLesson().photo;
const PHOTO_OBJECT = { ...buildTopicWord('taza'), position: { x: 0.5, y: 0.5 } };

const DAILY_PHOTO: DailyPhotoDetail = {
  id: 'daily-photo',
  date: formatLocalDate(new Date()),
  title: 'El desayuno',
  photo: PHOTO,
  language: 'en',
  objects: [
    {
      ...PHOTO_OBJECT,
      polygon: [
        [0.4, 0.4],
        [0.6, 0.4],
        [0.5, 0.6],
      ],
    },
  ],
  correction: null,
};

const VOICE_CATALOG: VoiceCatalog = {
  isServerAudioAvailable: false,
  voices: [{ id: 'lucia', name: 'Lucía', locale: 'es-ES', region: 'Spain' }],
};

/** Builds a lesson whose id is `step-<currentStep>`. */
function buildLessonAtStep(currentStep: number): LessonDetail {
  return buildLesson({
    id: `step-${currentStep}`,
    status: 'in_progress',
    currentStep,
    objects: [PHOTO_OBJECT],
    stepResults: Array.from({ length: currentStep - 1 }, (_, index) => ({
      step: index + 1,
      answers: [],
      correctCount: 1,
      total: 1,
      score: 100,
    })),
  });
}

/** Builds the response bodies, by URL path, for a premium learner who has some of everything. */
export function buildApiResponses(): Record<string, unknown> {
  const lessons = [1, 2, 3, 4, 5].map(buildLessonAtStep);
  const topic = buildTopic({ id: 'food', photo: PHOTO, photoObjects: [PHOTO_OBJECT] });
  const words = ['taza', 'mesa', 'silla', 'casa'].map((lemma) =>
    buildSavedWord({ lemma, translation: `meaning of ${lemma}`, photo: PHOTO }),
  );
  const me = buildMe({ entitlement: { tier: 'premium', expiresAt: null } });
  return {
    '/me': me,
    '/me/profile': me,
    '/lessons': {
      items: lessons.map((lesson) => ({ ...lesson, lemmas: ['taza'] })),
      nextCursor: null,
    },
    ...Object.fromEntries(lessons.map((lesson) => [`/lessons/${lesson.id}`, lesson])),
    '/daily-photo': DAILY_PHOTO,
    '/topics': [topic],
    '/topics/food': topic,
    '/words': { items: words, nextCursor: null },
    '/voices': VOICE_CATALOG,
    '/chat': { threadId: null, messages: [], nextCursor: null },
    '/chat/threads': [],
    '/chat/starters': [{ label: 'Say hello', text: '¡Hola!' }],
    '/dictionary/lookup': { language: 'en', entries: [] },
  };
}
