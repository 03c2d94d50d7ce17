import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

const BLUR_RADIUS = 18;

/** A panel for text: `photo` blurred so that it reveals no answer, or the emerald gradient. */
export function WordBackdrop({
  photo,
  style,
  children,
}: ViewProps & Pick<SavedWord, 'photo'>): ReactElement {
  const styles = useStyles();
  return (
    <HeroCard style={[styles.panel, style]}>
      {photo ? (
        <>
          <PhotoImage photo={photo} isThumbnail blurRadius={BLUR_RADIUS} style={styles.photo} />
          <View style={styles.scrim} />
        </>
      ) : (
        <>
          <View style={[styles.ring, styles.topRing]} />
          <View style={[styles.ring, styles.bottomRing]} />
        </>
      )}
      {children}
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  // Enlarged so that the blur's soft edge falls outside the panel.
  photo: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.3 }] },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.photoScrim },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 28,
    borderColor: colors.onHero,
    opacity: 0.06,
  },
  topRing: { width: 200, height: 200, top: -90, right: -60 },
  bottomRing: { width: 150, height: 150, bottom: -70, left: -50 },
}));
