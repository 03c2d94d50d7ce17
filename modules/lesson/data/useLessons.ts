import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type { LessonPage, LessonSummary } from '@/lib/api/schema';
import { usePendingPayloads } from '@/lib/sync/pendingWrites';

import { LESSON_LIST_KEY } from './lesson.queries';
import { lessonCancellation, lessonDeletion } from './lesson.sync';

interface LessonList {
  /** Newest first. Undefined until loaded. */
  lessons: LessonSummary[] | undefined;
  error: Error | null;
  refetch: () => void;
}

interface LessonHistory extends LessonList {
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

function fetchLessonPage(cursor?: string): Promise<LessonPage> {
  return callApi((api) => api.GET('/lessons', { params: { query: { cursor } } }));
}

function useWithoutRemovedLessons(
  lessons: LessonSummary[] | undefined,
): LessonSummary[] | undefined {
  const removals = [
    ...usePendingPayloads(lessonDeletion),
    ...usePendingPayloads(lessonCancellation),
  ];
  return lessons?.filter((lesson) => !removals.some(({ id }) => id === lesson.id));
}

/** The first page of lessons, which is kept for offline use. */
export function useLessons(): LessonList {
  const { data, error, refetch } = useQuery({
    queryKey: [...LESSON_LIST_KEY, 'recent'],
    queryFn: () => fetchLessonPage(),
  });
  return { lessons: useWithoutRemovedLessons(data?.items), error, refetch };
}

/** Every lesson, a page at a time. Until the first page loads it holds that of `useLessons`. */
export function useLessonHistory(): LessonHistory {
  const { lessons: recentLessons } = useLessons();
  const history = useInfiniteQuery({
    queryKey: [...LESSON_LIST_KEY, 'history'],
    queryFn: ({ pageParam }) => fetchLessonPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
    meta: { persistLimit: 0 },
  });
  const lessons = useWithoutRemovedLessons(history.data?.pages.flatMap((page) => page.items));

  return {
    lessons: lessons ?? recentLessons,
    error: history.error,
    refetch: history.isFetchNextPageError ? history.fetchNextPage : history.refetch,
    isFetchingNextPage: history.isFetchingNextPage,
    fetchNextPage() {
      if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
    },
  };
}
