import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { createThemedStyles } from '@/components/themedStyles';
import { durations, radii, spacing } from '@/constants/theme';
import type { Level } from '@/lib/api/schema';
import { goBack } from '@/lib/navigation/goBack';

import { type PlacementAnswer, suggestLevel } from '../logic/placement';
import { LEVEL_OPTIONS, LEVELS } from '../logic/profileOptions';

const FIRST_BAR_HEIGHT = 44;
const BAR_HEIGHT_STEP = 20;
const STAGGER_MS = 60;

interface PlacementResultProps {
  answers: PlacementAnswer[];
  onAccept: (level: Level) => void;
}

export function PlacementResult({ answers, onAccept }: PlacementResultProps): ReactElement {
  const styles = useStyles();
  const level = suggestLevel(answers);
  const levelIndex = LEVELS.indexOf(level);
  const correctCount = answers.filter(({ isCorrect }) => isCorrect).length;

  return (
    <Screen
      hidesOfflineBanner
      header={<ScreenHeader leading="close" />}
      contentStyle={styles.content}
      footer={
        <Footer>
          <TextButton label="Choose another level" onPress={goBack} />
          <Button label={`Learn at ${level}`} onPress={() => onAccept(level)} />
        </Footer>
      }
    >
      <View aria-hidden style={styles.chart}>
        {LEVELS.map((barLevel, index) => (
          <Animated.View
            key={barLevel}
            entering={FadeInDown.duration(durations.slow).delay(index * STAGGER_MS)}
            style={[
              styles.bar,
              { height: FIRST_BAR_HEIGHT + index * BAR_HEIGHT_STEP },
              index < levelIndex && styles.passedBar,
              index === levelIndex && styles.suggestedBar,
            ]}
          >
            <AppText
              variant="label"
              color={
                index === levelIndex ? 'onPrimary' : index < levelIndex ? 'primary' : 'textMuted'
              }
              allowFontScaling={false}
            >
              {barLevel}
            </AppText>
          </Animated.View>
        ))}
      </View>
      <View style={styles.summary}>
        <AppText variant="eyebrow" color="primary" isCentered>
          We suggest
        </AppText>
        <AppText role="heading" variant="title" isCentered>
          {level} · {LEVEL_OPTIONS[level].label}
        </AppText>
        <AppText color="textMuted" isCentered>
          You got {correctCount} of {answers.length} right. If lessons feel too easy or too hard,
          change your level in Settings.
        </AppText>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { justifyContent: 'center', gap: spacing.xl },
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  bar: {
    width: 40,
    alignItems: 'center',
    paddingTop: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  passedBar: { backgroundColor: colors.highlight },
  suggestedBar: { backgroundColor: colors.primary },
  summary: { gap: spacing.xs },
}));
