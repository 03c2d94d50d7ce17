import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';

import { PhotoHeader } from '@/components/photo/PhotoHeader';
import type { PhotoWithMarkersProps } from '@/components/photo/PhotoWithMarkers';
import { Screen } from '@/components/Screen';

import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** The window height that the header, exercise and footer need; the photo gets the rest. */
const RESERVED_HEIGHT = 470;
const MIN_PHOTO_HEIGHT = 88;
const DEFAULT_MAX_PHOTO_HEIGHT = 200;

interface ExerciseScreenProps {
  header: ReactNode;
  footer: ReactNode;
  photoProps?: Omit<PhotoWithMarkersProps, 'style'>;
  maxPhotoHeight?: number;
  /** The content scrolls to `scrollAnchor` whenever either value changes. */
  scrollKey: string | number;
  scrollAnchor?: 'start' | 'end';
  hidesOfflineBanner?: boolean;
}

/** A `Screen` under a photo header. An open keyboard shrinks the photo and scrolls to the end. */
export function ExerciseScreen({
  header,
  footer,
  photoProps,
  maxPhotoHeight = DEFAULT_MAX_PHOTO_HEIGHT,
  scrollKey,
  scrollAnchor = 'start',
  hidesOfflineBanner,
  children,
}: PropsWithChildren<ExerciseScreenProps>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardOpen = useIsKeyboardOpen();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const photoHeight = isKeyboardOpen
    ? MIN_PHOTO_HEIGHT
    : Math.max(Math.min(freeHeight, maxPhotoHeight), MIN_PHOTO_HEIGHT);

  useEffect(() => {
    // Waits one frame for the layout of the new content.
    const frameId = requestAnimationFrame(() => {
      if (isKeyboardOpen || scrollAnchor === 'end') scrollRef.current?.scrollToEnd();
      else scrollRef.current?.scrollTo({ y: 0, animated: false });
    });
    return () => cancelAnimationFrame(frameId);
  }, [scrollKey, scrollAnchor, isKeyboardOpen, freeHeight]);

  return (
    <Screen
      header={header}
      footer={footer}
      scrollRef={scrollRef}
      hidesOfflineBanner={hidesOfflineBanner}
    >
      {photoProps && <PhotoHeader {...photoProps} style={{ height: photoHeight }} />}
      {children}
    </Screen>
  );
}
