import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useColors } from './themedStyles';
import { Touchable } from './Touchable';

export type OptionState = 'idle' | 'selected' | 'correct' | 'incorrect';

const APPEARANCES: Record<
  OptionState,
  { background: ColorName; border: ColorName; text: ColorName; icon?: IconName }
> = {
  idle: { background: 'surface', border: 'border', text: 'text' },
  selected: {
    background: 'primaryTint',
    border: 'accent',
    text: 'primary',
    icon: 'checkmark-circle',
  },
  correct: {
    background: 'primaryTint',
    border: 'accent',
    text: 'primary',
    icon: 'checkmark-circle',
  },
  incorrect: { background: 'dangerTint', border: 'danger', text: 'danger', icon: 'close-circle' },
};

interface OptionButtonProps {
  label: string;
  onPress: () => void;
  state?: OptionState;
  description?: string;
  leading?: ReactNode;
  /** `button` answers a question at once; `radio` and `checkbox` select. */
  role?: 'button' | 'radio' | 'checkbox';
  isDisabled?: boolean;
  isSpanish?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** With `children`, such as tappable words, it shows them for `label` and is not pressable itself. */
export function OptionButton({
  label,
  onPress,
  state = 'idle',
  description,
  leading,
  role = 'button',
  isDisabled,
  isSpanish,
  style,
  children,
}: PropsWithChildren<OptionButtonProps>): ReactElement {
  const colors = useColors();
  const { background, border, text, icon } = APPEARANCES[state];
  const gradedLabel =
    state === 'correct' || state === 'incorrect' ? `${label}, ${state}` : undefined;
  const optionStyle = [
    styles.option,
    { backgroundColor: colors[background], borderColor: colors[border] },
    style,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="row" color={text}>
          {children ?? label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
  const stateIcon = icon && <Icon name={icon} color={text} />;

  if (children) {
    return (
      <View style={optionStyle}>
        {content}
        {stateIcon && (
          <View accessible role="img" aria-label={gradedLabel ?? state}>
            {stateIcon}
          </View>
        )}
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : state === 'selected'}
      aria-label={gradedLabel}
      accessibilityLanguage={isSpanish ? 'es' : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={optionStyle}
    >
      {content}
      {stateIcon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderBottomWidth: sizes.buttonEdge,
  },
  text: { flex: 1 },
});
