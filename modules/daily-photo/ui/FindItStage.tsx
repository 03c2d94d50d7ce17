import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';
import { WordSenseList } from '@/modules/vocabulary/ui/WordSenseList';

import { countFound, type FindItGame } from '../logic/findIt';
import { FindItRoundView } from './FindItRoundView';
import { HotspotPhoto } from './HotspotPhoto';
import { StageCaption, type StageProps } from './StageCaption';

interface FindItStageProps extends StageProps {
  game: FindItGame;
  onChange: (game: FindItGame) => void;
  onReplay: () => void;
}

/** Shows the current round, or the summary after the last one. */
export function FindItStage(props: FindItStageProps): ReactElement {
  const { dailyPhoto, source, header, showsList, onToggleList, game, onReplay, onContinue } = props;
  const { photo, objects } = dailyPhoto;
  const round = game.rounds[game.roundIndex];
  const target = objects.find(({ lemma }) => lemma === round?.lemma);
  if (round && target) return <FindItRoundView {...props} round={round} target={target} />;

  const markers = objects.map((object) => ({
    position: object.position,
    label: formatHeadword(object),
    onPress: () => openWordSheet({ sense: object, source }),
  }));
  return (
    <Screen
      header={header}
      footer={
        <Footer style={styles.footer}>
          <Button label="Play again" variant="secondary" onPress={onReplay} style={styles.button} />
          <Button label="Describe it" onPress={onContinue} style={styles.button} />
        </Footer>
      }
    >
      <StageCaption showsList={showsList} onToggleList={onToggleList}>
        <AppText role="heading" variant="row">
          You found {countFound(game)} of {objects.length}
        </AppText>
        <AppText variant="caption" color="textMuted">
          Now put these words to use
        </AppText>
      </StageCaption>
      {showsList ? (
        <WordSenseList senses={objects} source={source} />
      ) : (
        <HotspotPhoto source={source} photo={photo} markers={markers} knownObjects={objects} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
