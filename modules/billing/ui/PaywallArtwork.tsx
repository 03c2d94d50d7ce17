import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { ESPRESSO_PHOTO, KITTEN_PHOTO } from '@/constants/bundledPhotos';
import { radii, shadows, spacing } from '@/constants/theme';

const CARD_SIZE = 88;

const CARDS = [
  { source: ESPRESSO_PHOTO.source, label: 'la taza', angle: '-8deg' },
  { source: KITTEN_PHOTO.source, label: 'el gato', angle: '3deg' },
];

/** Two labelled photos and an infinity symbol, overlapping. */
export function PaywallArtwork(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {CARDS.map(({ source, label, angle }) => (
        <View key={label} style={[styles.card, { transform: [{ rotate: angle }] }]}>
          <Image source={source} accessibilityLabel="" style={styles.photo} />
          <View style={styles.label}>
            <AppText variant="captionBold" color="onPhotoLabel" allowFontScaling={false}>
              {label}
            </AppText>
          </View>
        </View>
      ))}
      <View style={[styles.card, styles.lastCard]}>
        <Icon name="infinite" size={44} color="onHero" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.screen,
  },
  card: {
    width: CARD_SIZE,
    height: CARD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    borderRadius: radii.button,
    borderWidth: 3,
    borderColor: colors.photoLabel,
    backgroundColor: colors.premiumHeroEnd,
    boxShadow: shadows.raised,
  },
  lastCard: { transform: [{ rotate: '10deg' }, { translateY: spacing.xs }] },
  photo: { width: '100%', height: '100%', borderRadius: radii.button - 3 },
  label: {
    position: 'absolute',
    bottom: -spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
    boxShadow: shadows.raised,
  },
}));
