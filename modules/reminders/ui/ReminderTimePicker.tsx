import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';

import { useIs24HourClock } from '../data/useIs24HourClock';
import { formatTime, getTimeParts, shiftTime } from '../logic/reminderTime';

const PRESETS: { label: string; icon: IconName; time: string }[] = [
  { label: 'Morning', icon: 'cafe', time: '08:00' },
  { label: 'Midday', icon: 'sunny', time: '13:00' },
  { label: 'Evening', icon: 'partly-sunny', time: '19:00' },
  { label: 'Night', icon: 'moon', time: '21:00' },
];

interface ReminderTimePickerProps {
  /** HH:mm */
  value: string;
  onChange: (time: string) => void;
}

export function ReminderTimePicker({ value, onChange }: ReminderTimePickerProps): ReactElement {
  const styles = useStyles();
  const uses24HourClock = useIs24HourClock();
  const { hour, minute, period } = getTimeParts(value, uses24HourClock);

  function selectTime(time: string): void {
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(formatTime(time, uses24HourClock));
    onChange(time);
  }

  function moveTime(minuteCount: number): void {
    selectTime(shiftTime(value, minuteCount));
  }

  return (
    <View style={styles.picker}>
      <Card style={styles.clock}>
        <Stepper name="hour" text={hour} onStep={(direction) => moveTime(direction * 60)} />
        <AppText aria-hidden variant="display" color="textMuted" maxFontSizeMultiplier={1.2}>
          :
        </AppText>
        <Stepper name="minute" text={minute} onStep={(direction) => moveTime(direction * 5)} />
        {period && <Stepper name="half-day" text={period} onStep={() => moveTime(12 * 60)} />}
      </Card>
      <View role="radiogroup" aria-label="Suggested times" style={styles.presets}>
        {PRESETS.map(({ label, icon, time }) => (
          <Touchable
            key={time}
            role="radio"
            aria-checked={time === value}
            onPress={() => selectTime(time)}
            style={[styles.preset, time === value && styles.selectedPreset]}
          >
            <Icon name={icon} color={time === value ? 'onPrimary' : 'textMuted'} />
            <AppText
              variant="captionBold"
              color={time === value ? 'onPrimary' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface StepperProps {
  name: string;
  text: string;
  onStep: (direction: 1 | -1) => void;
}

function Stepper({ name, text, onStep }: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon="chevron-up"
        label={`Later ${name}`}
        onPress={() => onStep(1)}
      />
      <View style={styles.digits}>
        <AppText variant="display" color="primary" maxFontSizeMultiplier={1.2}>
          {text}
        </AppText>
      </View>
      <IconButton
        variant="plain"
        icon="chevron-down"
        label={`Earlier ${name}`}
        onPress={() => onStep(-1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: spacing.md },
  clock: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  stepper: { flex: 1, maxWidth: 92, alignItems: 'center' },
  digits: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  presets: { flexDirection: 'row', gap: spacing.sm },
  preset: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPreset: { backgroundColor: colors.primary },
}));
