import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { useColors } from '@/components/themedStyles';
import { type ColorName, radii, sizes, spacing } from '@/constants/theme';

const PALETTES = {
  idle: { background: 'surface', border: 'borderStrong', text: 'text' },
  selected: { background: 'infoTint', border: 'info', text: 'info' },
  correct: { background: 'primaryTint', border: 'accent', text: 'primary' },
  incorrect: { background: 'dangerTint', border: 'danger', text: 'danger' },
} satisfies Record<string, Record<'background' | 'border' | 'text', ColorName>>;

export type TileState = keyof typeof PALETTES;

interface TileFaceProps extends ViewProps {
  word: string;
  state: TileState;
}

/** The look of a word tile. Its size does not depend on `state`. */
export function TileFace({ word, state, style, ...viewProps }: TileFaceProps): ReactElement {
  const colors = useColors();
  const { background, border, text } = PALETTES[state];
  return (
    <View
      {...viewProps}
      style={[
        styles.tile,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      <AppText variant="row" color={text} isSpanish selectable={false} maxFontSizeMultiplier={1.6}>
        {word}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderBottomWidth: sizes.buttonEdge,
  },
});
