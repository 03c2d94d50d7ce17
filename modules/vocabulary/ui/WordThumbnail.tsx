import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Thumbnail } from '@/components/photo/Thumbnail';
import { useColors } from '@/components/themedStyles';
import { radii, type Tone } from '@/constants/theme';
import type { PartOfSpeech } from '@/lib/api/schema';

import type { SavedWord } from '../logic/savedWord';

const TONES: Partial<Record<PartOfSpeech, Tone>> = {
  noun: 'primary',
  verb: 'info',
  adjective: 'warning',
};

interface WordThumbnailProps {
  word: Pick<SavedWord, 'lemma' | 'partOfSpeech' | 'photo' | 'position'>;
  size?: number;
}

/** The word's photo, or its initial in the colour of its part of speech. */
export function WordThumbnail({ word, size = 52 }: WordThumbnailProps): ReactElement {
  const tone = TONES[word.partOfSpeech] ?? 'premium';
  const backgroundColor = useColors()[`${tone}Tint`];
  if (word.photo) return <Thumbnail photo={word.photo} size={size} focus={word.position} />;

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {/\p{L}/u.exec(word.lemma)?.[0].toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
