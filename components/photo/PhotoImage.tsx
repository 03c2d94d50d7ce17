import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';

import { durations } from '@/constants/theme';
import { getAuthorizedSource } from '@/lib/api/connection';
import { useIsOnline } from '@/lib/network/connectivity';

import type { Size } from './photoLayout';

/** A photo on the server, or a bundled or local file. */
export type DisplayPhoto = Size & ({ id: string } | { source: ImageSource | number });

interface PhotoImageProps extends Omit<ImageProps, 'source'> {
  photo: DisplayPhoto;
  isThumbnail?: boolean;
}

/** Loads `photo` through the disk cache. Offline, a cached thumbnail replaces an uncached photo. */
export function PhotoImage({ photo, isThumbnail, ...imageProps }: PhotoImageProps): ReactElement {
  const isOnline = useIsOnline();
  const photoId = 'id' in photo ? photo.id : null;
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);
  const loadsThumbnail = isThumbnail || (!isOnline && failedPhotoId === photoId);
  const serverSource = useMemo(
    () =>
      photoId &&
      getAuthorizedSource(`/photos/${photoId}${loadsThumbnail ? '?size=thumbnail' : ''}`),
    [photoId, loadsThumbnail],
  );

  return (
    <Image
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
