import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useColors } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { type ColorName, durations, radii, sizes, spacing } from '@/constants/theme';

import { chooseTextVariant, type TextSizing } from '../../logic/textFit';

export type TileState = 'idle' | 'selected' | 'matched' | 'mismatched';

const SHAKE_OFFSETS = [-7, 7, -4, 0];
const MATCHED_SCALE = 0.95;
/** The screen's padding, the column gap and the tile's own padding, per column. */
const HORIZONTAL_INSET = 38;

const LABEL_SIZING: TextSizing = {
  candidates: [
    { variant: 'row', maxLineCount: 2 },
    { variant: 'label', maxLineCount: 3 },
  ],
  fallback: 'captionBold',
};

const APPEARANCES: Record<
  TileState,
  { background: ColorName; border: ColorName; text: ColorName; icon?: IconName }
> = {
  idle: { background: 'surface', border: 'border', text: 'text' },
  selected: { background: 'infoTint', border: 'info', text: 'info' },
  matched: {
    background: 'primaryTint',
    border: 'primaryTint',
    text: 'primary',
    icon: 'checkmark-circle',
  },
  mismatched: { background: 'dangerTint', border: 'danger', text: 'danger', icon: 'close-circle' },
};

interface MatchingTileProps {
  label: string;
  state: TileState;
  isSpanish: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function MatchingTile({
  label,
  state,
  isSpanish,
  isDisabled,
  onPress,
}: MatchingTileProps): ReactElement {
  const colors = useColors();
  const { background, border, text, icon } = APPEARANCES[state];
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = (width / 2 - HORIZONTAL_INSET) / fontScale;
  const offsetX = useSharedValue(0);

  useEffect(() => {
    if (state !== 'mismatched') return;
    const duration = durations.slow / SHAKE_OFFSETS.length;
    offsetX.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration }))));
  }, [offsetX, state]);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { scale: withTiming(state === 'matched' ? MATCHED_SCALE : 1, { duration: durations.fast }) },
    ],
  }));

  return (
    <Animated.View style={[styles.cell, motionStyle]}>
      <Touchable
        aria-label={state === 'idle' ? label : `${label}, ${state}`}
        accessibilityLanguage={isSpanish ? 'es' : undefined}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.tile, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        <AppText
          variant={chooseTextVariant(label, lineWidth, LABEL_SIZING)}
          color={text}
          isCentered
        >
          {label}
        </AppText>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={16} color={text} />
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderBottomWidth: sizes.buttonEdge,
  },
  icon: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
