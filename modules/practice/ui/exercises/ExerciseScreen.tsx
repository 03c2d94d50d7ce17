import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import type { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import type { SessionController } from '../../data/usePracticeSession';
import { isRetryRound } from '../../logic/session';
import { computeProgress } from '../../logic/sessionProgress';

export interface ExerciseViewProps<Exercise> {
  exercise: Exercise;
  controller: SessionController;
}

interface ExerciseScreenProps {
  controller: SessionController;
  footer?: ReactNode;
  /** Scrolls the content's end into view, above a feedback panel that has just appeared. */
  scrollsToEnd?: boolean;
}

/** The frame of every exercise: close button, progress bar, counter and autoplay switch. */
export function ExerciseScreen({
  controller: { session, autoplay },
  footer,
  scrollsToEnd = false,
  children,
}: PropsWithChildren<ExerciseScreenProps>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    // The next frame has the layout that includes the panel.
    const frameId = requestAnimationFrame(() => {
      if (scrollsToEnd) scrollRef.current?.scrollToEnd();
      else scrollRef.current?.scrollTo({ y: 0 });
    });
    return () => cancelAnimationFrame(frameId);
  }, [scrollsToEnd]);

  const { fraction, wordNumber, roundWordCount } = computeProgress(session);
  const isRetry = isRetryRound(session);
  const trailing = (
    <>
      <AppText
        variant="captionBold"
        color={isRetry ? 'warning' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
      >
        {`${isRetry ? 'Again ' : ''}${wordNumber} / ${roundWordCount}`}
      </AppText>
      {session.mode !== 'listening' && (
        <IconButton
          icon={autoplay.isEnabled ? 'volume-medium-outline' : 'volume-mute-outline'}
          label={autoplay.isEnabled ? 'Mute answers' : 'Read answers aloud'}
          onPress={autoplay.toggle}
        />
      )}
    </>
  );
  const header = (
    <ScreenHeader leading="close" trailing={trailing}>
      <ProgressBar progress={fraction} label="Session progress" />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef} hidesOfflineBanner>
      {children}
    </Screen>
  );
}
