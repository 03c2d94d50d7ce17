import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { useIsPremium } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';
import { useSavedWords } from '@/modules/vocabulary/data/useSavedWords';

import { requiresPremium } from '../logic/exercise';
import { parsePracticeParams } from '../logic/practiceParams';
import { SessionPlayer } from './SessionPlayer';

export function PracticeSessionScreen(): ReactElement {
  return (
    <>
      {/* The iOS back swipe would compete with swiping a flashcard to the right. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SessionLoader />
    </>
  );
}

function SessionLoader(): ReactElement {
  const { mode, scope } = parsePracticeParams(useLocalSearchParams());
  const { words, error, refetch } = useSavedWords();
  const [sessionNumber, setSessionNumber] = useState(1);
  const sessionKey = `${mode}-${sessionNumber}`;

  // A session that has started may finish even if the subscription expires meanwhile.
  const isAllowed = useIsPremium() || !requiresPremium(mode);
  const [allowedSessionKey, setAllowedSessionKey] = useState<string | null>(null);
  if (isAllowed && allowedSessionKey !== sessionKey) setAllowedSessionKey(sessionKey);

  const header = <ScreenHeader leading="close" />;
  if (allowedSessionKey !== sessionKey) {
    return (
      <Screen header={header}>
        <StateView
          icon="lock-closed"
          tone="premium"
          title="This mode is part of Premium"
          message="Flashcards are always free. Premium adds five more ways to practise."
        >
          <Button label="See Premium" variant="premium" onPress={() => openPaywall('mode')} />
        </StateView>
      </Screen>
    );
  }
  if (!words) {
    return (
      <Screen header={header}>
        {error ? <ErrorView error={error} onRetry={refetch} /> : <Skeleton heights={[320, 54]} />}
      </Screen>
    );
  }
  return (
    <SessionPlayer
      key={sessionKey}
      mode={mode}
      // A later session would otherwise refill with the words just answered, and promote them again.
      scope={{ ...scope, isDueOnly: sessionNumber > 1 }}
      savedWords={words}
      onKeepGoing={() => setSessionNumber(sessionNumber + 1)}
    />
  );
}
