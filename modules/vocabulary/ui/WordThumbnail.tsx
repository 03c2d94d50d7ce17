import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { useColors } from '@/components/themedStyles';
import { radii, type Tone } from '@/constants/theme';
import type { PartOfSpeech } from '@/lib/api/schema';

import type { SavedWord } from '../logic/savedWord';
import { computeThumbnailCrop } from '../logic/thumbnailCrop';

const TONES: Partial<Record<PartOfSpeech, Tone>> = {
  noun: 'primary',
  verb: 'info',
  adjective: 'warning',
};

interface WordThumbnailProps {
  word: Pick<SavedWord, 'lemma' | 'partOfSpeech' | 'photo' | 'position'>;
  size?: number;
}

/** The word's initial in the colour of its part of speech, covered by its photo once that loads. */
export function WordThumbnail({ word, size = 52 }: WordThumbnailProps): ReactElement {
  const { lemma, partOfSpeech, photo, position } = word;
  const tone = TONES[partOfSpeech] ?? 'premium';
  const backgroundColor = useColors()[`${tone}Tint`];

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {/\p{L}/u.exec(lemma)?.[0].toUpperCase()}
      </AppText>
      {photo && (
        <PhotoImage
          photo={photo}
          isThumbnail
          style={[styles.photo, computeThumbnailCrop(photo, position, size)]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  photo: { position: 'absolute' },
});
