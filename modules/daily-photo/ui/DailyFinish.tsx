import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { ScoreRing } from '@/components/ScoreRing';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/constants/theme';
import type { DailyPhotoDetail } from '@/lib/api/schema';
import { goBack } from '@/lib/navigation/goBack';
import { StreakCard } from '@/modules/streak/ui/StreakCard';
import { WordSenseList } from '@/modules/vocabulary/ui/WordSenseList';

import { countFound, type FindItGame } from '../logic/findIt';

interface DailyFinishProps {
  dailyPhoto: DailyPhotoDetail;
  score: number;
  game: FindItGame;
}

export function DailyFinish({
  dailyPhoto: { photo, objects },
  score,
  game,
}: DailyFinishProps): ReactElement {
  const foundCount = countFound(game);
  return (
    <Screen
      footer={
        <Footer>
          <Button label="Done" onPress={goBack} />
        </Footer>
      }
    >
      <View style={styles.summary}>
        <ScoreRing fraction={score / 100} label={String(score)} />
        <View>
          <AppText role="heading" variant="title" isCentered>
            Today’s photo is done
          </AppText>
          <AppText color="textMuted" isCentered>
            {foundCount > 0 && `You found ${foundCount} of ${objects.length}. `}A new one arrives
            tomorrow.
          </AppText>
        </View>
      </View>
      <StreakCard />
      <SectionHeader title="Words to keep" />
      <WordSenseList senses={objects} source={{ photo, objects }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
});
