import { queryOptions, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { getAuthorizedSource } from '@/lib/api/connection';

import type { SavedWord } from '../logic/savedWord';

/** At about 40 KB a thumbnail, one prefetch downloads about 1 MB at most. */
export const MAX_PREFETCHED_PHOTO_COUNT = 25;

/** Caches the thumbnails of the first photos of `words`, for offline practice. */
export function usePrefetchThumbnails(words: readonly SavedWord[]): void {
  const photoIds = [...new Set(words.flatMap((word) => word.photo?.id ?? []))];
  const queries = photoIds
    .slice(0, MAX_PREFETCHED_PHOTO_COUNT)
    .map((photoId) => ({ ...createThumbnailQuery(photoId), notifyOnChangeProps: [] }));
  useQueries({ queries });
}

/** Returns `word`, with `photo` set to null while the photo is neither cached nor reachable. */
export function useDisplayedWord(word: SavedWord): SavedWord {
  const { data: isCached } = useQuery(createThumbnailQuery(word.photo?.id));
  return isCached === false ? { ...word, photo: null } : word;
}

function createThumbnailQuery(
  photoId: string | undefined,
): ReturnType<typeof queryOptions<boolean>> {
  return queryOptions<boolean>({
    queryKey: ['photoThumbnail', photoId],
    queryFn: photoId === undefined ? skipToken : () => cacheThumbnail(photoId),
    staleTime: (query) => (query.state.data ? Infinity : 0),
    meta: { persistLimit: 0 },
  });
}

/**
 * Loads the thumbnail through expo-image's disk cache. A failure resolves to false, because a
 * query's data stays visible during the next attempt and its error does not.
 */
async function cacheThumbnail(photoId: string): Promise<boolean> {
  try {
    const image = await Image.loadAsync(getAuthorizedSource(`/photos/${photoId}?size=thumbnail`));
    image.release();
    return true;
  } catch {
    return false;
  }
}
