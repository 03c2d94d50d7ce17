import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import type { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import type { SessionController } from '../../data/usePracticeSession';
import { isRetryRound, type PracticeSession } from '../../logic/session';
import { computeProgress } from '../../logic/sessionProgress';

export interface ExerciseViewProps<Exercise> {
  exercise: Exercise;
  controller: SessionController;
}

interface ExerciseScreenProps {
  session: PracticeSession;
  footer?: ReactNode;
  /** Scrolls the content's end into view, above a feedback panel that has just appeared. */
  scrollsToEnd?: boolean;
}

/** The frame of every exercise: close button, progress bar and counter. */
export function ExerciseScreen({
  session,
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
  const counterText = `${wordNumber} / ${roundWordCount}`;
  const counter = isRetryRound(session) ? (
    <Badge label={`Again ${counterText}`} tone="warning" icon="refresh" />
  ) : (
    <AppText variant="captionBold" color="textMuted">
      {counterText}
    </AppText>
  );
  const header = (
    <ScreenHeader leading="close" trailing={counter}>
      <ProgressBar progress={fraction} label="Session progress" />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef} hidesOfflineBanner>
      {children}
    </Screen>
  );
}
