import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { type ColorName, durations, spacing } from '@/constants/theme';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { formatDueDate } from '@/modules/vocabulary/logic/wordStatus';
import { BoxMeter } from '@/modules/vocabulary/ui/BoxMeter';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';
import { WordThumbnail } from '@/modules/vocabulary/ui/WordThumbnail';

import type { WordResult } from '../../logic/sessionResults';

const STAGGER_MS = 40;
/** Longer headwords are set smaller, so that they do not break on a 320-point screen. */
const MAX_ROW_TITLE_LENGTH = 16;

type Movement = { icon: IconName; color: ColorName; description: string };

function describeMovement({ word, outcome, schedule }: WordResult): Movement {
  if (outcome === 'unanswered') {
    return { icon: 'remove', color: 'textMuted', description: 'skipped' };
  }
  if (outcome === 'missed') {
    const icon = schedule.box < word.box ? 'arrow-down' : 'refresh';
    return { icon, color: 'danger', description: `missed, now in box ${schedule.box}` };
  }
  return schedule.box > word.box
    ? { icon: 'arrow-up', color: 'primary', description: `moved up to box ${schedule.box}` }
    : { icon: 'checkmark', color: 'primary', description: 'still mastered' };
}

export function ResultRow({ result, index }: { result: WordResult; index: number }): ReactElement {
  const { word, outcome, schedule } = result;
  const { icon, color, description } = describeMovement(result);
  const headword = formatHeadword(word);
  const dueText = formatDueDate(schedule, new Date());
  return (
    <Animated.View entering={FadeIn.duration(durations.normal).delay(index * STAGGER_MS)}>
      <Touchable
        aria-label={`${headword}, ${description}. Next review: ${dueText}`}
        onPress={() => openWordSheet({ sense: word, source: { photo: word.photo } })}
        style={styles.row}
      >
        <WordThumbnail word={word} size={44} />
        <View style={styles.text}>
          <AppText variant={headword.length > MAX_ROW_TITLE_LENGTH ? 'label' : 'row'} isSpanish>
            {headword}
          </AppText>
          <View style={styles.movement}>
            <Icon name={icon} size={15} color={color} />
            <AppText variant="caption" color="textMuted" style={styles.text}>
              {outcome === 'unanswered' ? `Skipped · ${dueText}` : dueText}
            </AppText>
          </View>
        </View>
        <BoxMeter box={schedule.box} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  movement: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
