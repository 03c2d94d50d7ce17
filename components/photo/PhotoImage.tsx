import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { durations } from '@/constants/theme';
import { getAuthorizedSource } from '@/lib/api/connection';

import type { Size } from './photoLayout';

/** A photo on the server, or a bundled or local file. */
export type DisplayPhoto = Size & ({ id: string } | { source: ImageSource | number });

interface PhotoImageProps extends Omit<ImageProps, 'source'> {
  photo: DisplayPhoto;
  isThumbnail?: boolean;
}

/**
 * Loads `photo` through the disk cache. If it fails to load, its thumbnail replaces it, and the
 * load is repeated on reconnection.
 */
export function PhotoImage({ photo, isThumbnail, ...imageProps }: PhotoImageProps): ReactElement {
  const photoId = 'id' in photo ? photo.id : null;
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const loadsThumbnail = isThumbnail || failedPhotoId === photoId;
  const serverSource = useMemo(
    () =>
      photoId &&
      getAuthorizedSource(`/photos/${photoId}${loadsThumbnail ? '?size=thumbnail' : ''}`),
    [photoId, loadsThumbnail],
  );

  useEffect(() => {
    if (failedPhotoId === null) return;
    return onlineManager.subscribe((hasReconnected) => {
      if (!hasReconnected) return;
      setFailedPhotoId(null);
      setRetryCount((count) => count + 1);
    });
  }, [failedPhotoId]);

  return (
    <Image
      key={retryCount}
      source={'source' in photo ? photo.source : serverSource}
      recyclingKey={photoId}
      cachePolicy="memory-disk"
      transition={durations.fast}
      accessibilityLabel=""
      onError={() => setFailedPhotoId(photoId)}
      {...imageProps}
    />
  );
}
