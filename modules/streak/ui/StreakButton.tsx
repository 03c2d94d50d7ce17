import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';

import { useStreak } from '../data/useStreak';
import { StreakCard } from './StreakCard';

/** The streak count. It has a tick once today is active; a tap shows the last seven days. */
export function StreakButton(): ReactElement {
  const styles = useStyles();
  const { current, isActiveToday, isWaitingToSync } = useStreak();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${current} day streak${isWaitingToSync ? ', waiting to sync' : ''}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="flame" size={20} color="flame" />
        <AppText variant="row" color="warning" maxFontSizeMultiplier={1.4}>
          {current}
        </AppText>
        {(isActiveToday || isWaitingToSync) && (
          <Icon name={isWaitingToSync ? 'sync' : 'checkmark'} size={14} color="warning" />
        )}
      </Touchable>
      {isOpen && (
        <Sheet label="Your streak" onClose={() => setIsOpen(false)}>
          <View>
            <AppText role="heading" variant="heading">
              {isActiveToday ? 'Today is done' : current > 0 ? 'Keep it going' : 'Start a streak'}
            </AppText>
            <AppText color="textMuted">
              A lesson, the Photo of the Day or a practice session counts for the day.
            </AppText>
          </View>
          <StreakCard />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.warningTint,
  },
}));
