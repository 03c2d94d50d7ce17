import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type { LessonDetail, PhotoObject, PhotoReference } from '@/lib/api/schema';
import { queryClient } from '@/lib/query/queryClient';
import { refreshMe } from '@/modules/auth/data/me.queries';

import { removeLessonStorage } from './lessonStorage';

const POLL_INTERVAL_MS = 700;
/** A lesson takes about 15 KB of the 6 MB that Android gives AsyncStorage. */
const CACHED_LESSON_COUNT = 40;

export const LESSON_LIST_KEY = ['lessonList'];

/** What a new lesson is about. A built-in topic needs no photo. */
export interface LessonSubject {
  photo?: PhotoReference & { analysis: { objects: PhotoObject[] } };
  topicId?: string | null;
}

/** The subjects of the lessons whose creation the server has not confirmed, by lesson id. */
export const unconfirmedSubjects = new Map<string, LessonSubject>();

/** `POST /lessons` is idempotent and returns the lesson, so it serves as the first fetch. */
async function fetchLesson(id: string): Promise<LessonDetail> {
  const subject = unconfirmedSubjects.get(id);
  if (!subject) return callApi((api) => api.GET('/lessons/{id}', { params: { path: { id } } }));

  const body = { id, photoId: subject.photo?.id, topicId: subject.topicId };
  const lesson = await callApi((api) => api.POST('/lessons', { body }));
  unconfirmedSubjects.delete(id);
  return lesson;
}

export function getLessonKey(id: string): QueryKey {
  return ['lesson', id];
}

export function getLessonQuery(id: string): UseQueryOptions<LessonDetail> {
  return {
    queryKey: getLessonKey(id),
    async queryFn() {
      const lesson = await fetchLesson(id);
      propagateStatusChange(lesson);
      return lesson;
    },
    refetchInterval: ({ state }) =>
      state.data?.status === 'generating' && !state.error ? POLL_INTERVAL_MS : false,
    refetchOnReconnect: 'always',
    meta: { persistLimit: CACHED_LESSON_COUNT },
  };
}

/** Polls while the lesson is generating. */
export function useLesson(id: string): UseQueryResult<LessonDetail> {
  return useQuery(getLessonQuery(id));
}

/** Caches the lesson from a write's response, and drops any older fetch that is in flight. */
export async function cacheLesson(lesson: LessonDetail): Promise<void> {
  const queryKey = getLessonKey(lesson.id);
  await queryClient.cancelQueries({ queryKey });
  propagateStatusChange(lesson);
  queryClient.setQueryData(queryKey, lesson);
}

export function refreshLesson(id: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getLessonKey(id) });
}

export function refreshLessonList(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LESSON_LIST_KEY });
}

/** A new status changes the lesson list, and can use or refund the quota or extend the streak. */
function propagateStatusChange({ id, status }: LessonDetail): void {
  if (queryClient.getQueryData<LessonDetail>(getLessonKey(id))?.status === status) return;
  void refreshLessonList();
  void refreshMe();
  if (status === 'completed') void removeLessonStorage(id);
}
