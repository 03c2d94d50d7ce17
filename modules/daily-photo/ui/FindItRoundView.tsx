import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionButton } from '@/components/OptionButton';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import type { DailyObject, Position } from '@/lib/api/schema';
import { playOutcomeHaptic } from '@/lib/feedback/haptics';
import { useSpeech } from '@/modules/vocabulary/data/useSpeech';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';

import {
  type FindItGame,
  type FindItRound,
  isRoundSettled,
  recordTry,
  startNextRound,
} from '../logic/findIt';
import { containsPosition, findObjectAt, findLabelAnchor } from '../logic/hitTest';
import { FindItPrompt } from './FindItPrompt';
import { HotspotPhoto } from './HotspotPhoto';
import { StageCaption, type StageProps } from './StageCaption';

interface FindItRoundViewProps extends StageProps {
  game: FindItGame;
  round: FindItRound;
  target: DailyObject;
  onChange: (game: FindItGame) => void;
}

interface Miss {
  position?: Position;
  /** The object that was chosen instead of the target, if any. */
  object?: DailyObject;
}

function describeRound(round: FindItRound, target: DailyObject, miss: Miss | null): string {
  if (round.isFound) return `Found it: ${target.translation}`;
  if (isRoundSettled(round)) return `Here it is: ${target.translation}`;
  if (miss?.object) return `That's ${formatHeadword(miss.object)}. Try again.`;
  return miss ? 'Not there. Try again.' : 'Where is it?';
}

export function FindItRoundView({
  dailyPhoto: { photo, objects },
  source,
  header,
  showsList,
  onToggleList,
  game,
  round,
  target,
  onChange,
}: FindItRoundViewProps): ReactElement {
  const { speak } = useSpeech();
  const [miss, setMiss] = useState<Miss | null>(null);
  const headword = formatHeadword(target);
  const isSettled = isRoundSettled(round);
  const message = describeRound(round, target, miss);

  useEffect(() => void speak(headword), [speak, headword]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function submitTry(isHit: boolean, choice: Miss): void {
    if (isSettled) return;
    playOutcomeHaptic(isHit ? 'correct' : 'incorrect');
    setMiss(isHit ? null : choice);
    onChange(recordTry(game, isHit));
  }

  function advanceRound(): void {
    setMiss(null);
    onChange(startNextRound(game));
  }

  const targetMarker = {
    position: findLabelAnchor(target),
    label: headword,
    isSelected: true,
    onPress: () => openWordSheet({ sense: target, source }),
  };
  return (
    <Screen
      header={header}
      footer={<FindItPrompt round={round} target={target} source={source} onNext={advanceRound} />}
    >
      <StageCaption showsList={showsList} onToggleList={onToggleList}>
        <AppText role="heading" variant="row" color={round.isFound ? 'primary' : 'text'}>
          {message}
        </AppText>
        <AppText variant="caption" color="textMuted">
          Word {game.roundIndex + 1} of {game.rounds.length}
        </AppText>
      </StageCaption>
      {showsList ? (
        <View style={styles.options}>
          {objects.map((object) => {
            const isTarget = object === target;
            const isLastMiss = object === miss?.object;
            return (
              <OptionButton
                key={object.lemma}
                label={object.translation}
                state={isSettled && isTarget ? 'correct' : isLastMiss ? 'incorrect' : 'idle'}
                isDisabled={isSettled}
                onPress={() => submitTry(isTarget, { object })}
              />
            );
          })}
        </View>
      ) : (
        <HotspotPhoto
          source={source}
          photo={photo}
          knownObjects={objects.filter(({ lemma }) =>
            game.rounds.some((other) => other.lemma === lemma && isRoundSettled(other)),
          )}
          markers={isSettled ? [targetMarker] : []}
          outlinedObject={isSettled ? target : undefined}
          missPosition={miss?.position}
          onTap={(position) =>
            submitTry(containsPosition(target, position), {
              position,
              object: findObjectAt(objects, position),
            })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
