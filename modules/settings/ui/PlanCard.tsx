import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useMe } from '@/modules/auth/data/learner';
import { describeSubscription } from '@/modules/billing/logic/subscriptionStatus';

/** The learner's tier. With `onPress` it is a button. */
export function PlanCard({ onPress }: { onPress?: () => void }): ReactElement {
  const styles = useStyles();
  const { entitlement } = useMe();
  const isPremium = entitlement.tier === 'premium';
  const { title, detail } = describeSubscription(entitlement);

  const card = (
    <View style={[styles.card, isPremium && styles.premiumCard]}>
      <Gradient name={isPremium ? 'premium' : 'hero'} />
      <View style={styles.tile}>
        <Icon name={isPremium ? 'sparkles' : 'camera'} size={26} color="onHero" />
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color="onHero">
          {title}
        </AppText>
        <AppText variant="caption" color="onHero">
          {detail}
        </AppText>
      </View>
      {onPress && (
        <View>
          <Icon name="chevron-forward" size={20} color="onHero" />
        </View>
      )}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.heroStart,
  },
  premiumCard: { backgroundColor: colors.premiumHeroStart },
  tile: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.heroTile },
  text: { flex: 1 },
}));
