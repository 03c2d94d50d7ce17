import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';

interface FlashcardsHeroProps {
  description: string;
  onPress: () => void;
}

export function FlashcardsHero({ description, onPress }: FlashcardsHeroProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Flashcards, ${description}`} onPress={onPress}>
      <HeroCard style={styles.card}>
        <View style={styles.text}>
          <AppText variant="heading" color="onHero">
            Flashcards
          </AppText>
          <AppText color="onHeroMuted">{description}</AppText>
        </View>
        <View style={styles.playCircle}>
          <Icon name="play" size={24} color="onHeroButton" />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.screen },
  text: { flex: 1 },
  playCircle: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    // Optically centres the triangle.
    paddingLeft: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.heroButton,
  },
}));
