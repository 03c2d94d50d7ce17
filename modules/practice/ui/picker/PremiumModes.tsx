import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { spacing, type Tone } from '@/constants/theme';

import type { PracticeMode } from '../../logic/exercise';

/** Above this text scale a title no longer fits half the screen's width. */
const MAX_GRID_FONT_SCALE = 1.3;

interface ModeDescription {
  mode: PracticeMode;
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

const MODES: readonly ModeDescription[] = [
  {
    mode: 'mixed',
    title: 'Smart review',
    detail: 'Gets harder as each word sticks',
    icon: 'shuffle',
    tone: 'premium',
  },
  {
    mode: 'choice',
    title: 'Multiple choice',
    detail: 'Pick the answer',
    icon: 'list',
    tone: 'info',
  },
  {
    mode: 'listening',
    title: 'Listening',
    detail: 'Train your ear',
    icon: 'headset',
    tone: 'warning',
  },
  { mode: 'typing', title: 'Typing', detail: 'Spell it yourself', icon: 'create', tone: 'danger' },
  {
    mode: 'matching',
    title: 'Matching',
    detail: 'Pair them up',
    icon: 'extension-puzzle',
    tone: 'primary',
  },
];

interface PremiumModesProps {
  isLocked: boolean;
  onSelect: (mode: PracticeMode) => void;
}

export function PremiumModes({ isLocked, onSelect }: PremiumModesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.section}>
      <SectionHeader title="More ways">
        {isLocked && <Badge label="Premium" tone="premium" icon="sparkles" />}
      </SectionHeader>
      <View style={styles.grid}>
        {MODES.map(({ mode, title, detail, icon, tone }) => {
          const isFullWidth = mode === 'mixed' || fontScale > MAX_GRID_FONT_SCALE;
          return (
            <Touchable
              key={mode}
              aria-label={`${title}, ${detail}${isLocked ? ', Premium' : ''}`}
              onPress={() => onSelect(mode)}
              style={isFullWidth ? styles.fullCell : styles.halfCell}
            >
              <Card style={[styles.card, isFullWidth && styles.rowCard]}>
                <IconTile icon={icon} tone={tone} />
                <View style={isFullWidth && styles.rowText}>
                  <AppText variant="row">{title}</AppText>
                  <AppText variant="caption" color="textMuted">
                    {detail}
                  </AppText>
                </View>
                {isLocked && (
                  <View style={!isFullWidth && styles.cornerLock}>
                    <Icon name="lock-closed" size={16} color="textMuted" />
                  </View>
                )}
              </Card>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullCell: { width: '100%' },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.md },
  rowCard: { flexDirection: 'row', alignItems: 'center' },
  rowText: { flex: 1 },
  cornerLock: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
