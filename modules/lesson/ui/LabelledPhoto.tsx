import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import { spacing } from '@/constants/theme';
import type { PhotoReference } from '@/lib/api/schema';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';

const MIN_HEIGHT = 220;
const MAX_WINDOW_FRACTION = 0.46;

interface LabelledPhotoProps {
  photo: PhotoReference;
  source: WordSource;
}

/** The photo with a label on each of `source.objects`. A tap on a label opens the Word sheet. */
export function LabelledPhoto({ photo, source }: LabelledPhotoProps): ReactElement {
  const window = useWindowDimensions();
  const uncroppedHeight = ((window.width - 2 * spacing.screen) * photo.height) / photo.width;
  const height = Math.max(
    Math.min(uncroppedHeight, window.height * MAX_WINDOW_FRACTION),
    MIN_HEIGHT,
  );

  const markers = (source.objects ?? []).flatMap((sense) =>
    sense.position
      ? {
          position: sense.position,
          label: formatHeadword(sense),
          onPress: () => openWordSheet({ sense, source }),
        }
      : [],
  );
  return <PhotoWithMarkers photo={photo} markers={markers} style={{ height }} />;
}
