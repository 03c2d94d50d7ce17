import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import {
  formatGrammar,
  formatHeadword,
  type SavedWord,
} from '@/modules/vocabulary/logic/savedWord';
import { ExampleSentence } from '@/modules/vocabulary/ui/ExampleSentence';
import { Headword } from '@/modules/vocabulary/ui/Headword';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { SpeakButtons } from './SpeakButtons';
import { MAX_TITLE_FONT_SCALE, useTitleVariant } from './useTitleVariant';
import { WordBackdrop } from './WordBackdrop';
import { WordPhoto } from './WordPhoto';

export function FlashcardBack({ word }: { word: SavedWord }): ReactElement {
  const headword = formatHeadword(word);
  const titleVariant = useTitleVariant(headword, true);
  const source = { photo: word.photo, objects: [word] };
  return (
    <>
      {word.photo ? (
        <>
          <WordPhoto word={word} style={styles.picture} />
          <View style={styles.text}>
            <Headword word={word} isCentered />
            <AppText variant="reading" color="textMuted" isCentered>
              {word.translation}
            </AppText>
          </View>
        </>
      ) : (
        <WordBackdrop photo={null} style={styles.picture}>
          <View style={styles.text}>
            <SpanishText
              text={headword}
              source={source}
              variant={titleVariant}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              color="onHero"
              isCentered
            />
            <AppText variant="reading" color="onHeroMuted" isCentered>
              {word.translation}
            </AppText>
          </View>
          <Badge label={formatGrammar(word)} tone="hero" />
        </WordBackdrop>
      )}
      <SpeakButtons text={headword} />
      <ExampleSentence word={word} source={source} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 120 },
  text: { maxWidth: '100%' },
});
