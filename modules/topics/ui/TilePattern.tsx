import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useColors } from '@/components/themedStyles';

const PALETTES = [
  { background: 'infoTint', foreground: 'info' },
  { background: 'primaryTint', foreground: 'accent' },
  { background: 'warningTint', foreground: 'flame' },
  { background: 'premiumTint', foreground: 'premium' },
] as const;

/** Paths on a 60 by 60 tile. They meet their neighbours at the edges, like glazed wall tiles. */
const MOTIFS = [
  {
    outer: 'M0 30A30 30 0 0 0 30 0A30 30 0 0 0 60 30A30 30 0 0 0 30 60A30 30 0 0 0 0 30Z',
    inner:
      'M0 0H13A13 13 0 0 1 0 13ZM60 0V13A13 13 0 0 1 47 0ZM60 60H47A13 13 0 0 1 60 47ZM0 60V47A13 13 0 0 1 13 60ZM30 19L41 30L30 41L19 30Z',
  },
  {
    outer:
      'M0 0Q30 0 30 30Q0 30 0 0ZM60 0Q60 30 30 30Q30 0 60 0ZM60 60Q30 60 30 30Q60 30 60 60ZM0 60Q0 30 30 30Q30 60 0 60Z',
    inner:
      'M12 12Q30 12 30 30Q12 30 12 12ZM48 12Q48 30 30 30Q30 12 48 12ZM48 48Q30 48 30 30Q48 30 48 48ZM12 48Q12 30 30 30Q30 48 12 48Z',
  },
  {
    outer: 'M30 0L39 9H51V21L60 30L51 39V51H39L30 60L21 51H9V39L0 30L9 21V9H21Z',
    inner:
      'M30 15L34.5 19.5H40.5V25.5L45 30L40.5 34.5V40.5H34.5L30 45L25.5 40.5H19.5V34.5L15 30L19.5 25.5V19.5H25.5Z',
  },
] as const;

/** Fills its parent with Spanish tiles. `uuid` selects the colour and the motif. */
export function TilePattern({ uuid }: { uuid: string }): ReactElement {
  const patternId = useId();
  const colors = useColors();
  const seed = parseInt(uuid.slice(0, 8), 16);
  const palette = PALETTES[seed % PALETTES.length] ?? PALETTES[0];
  const motif = MOTIFS[seed % MOTIFS.length] ?? MOTIFS[0];
  const backgroundColor = colors[palette.background];
  const foregroundColor = colors[palette.foreground];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} patternUnits="userSpaceOnUse" width={60} height={60}>
            <Path d={motif.outer} fill={foregroundColor} fillOpacity={0.18} />
            <Path d={motif.inner} fill={foregroundColor} fillOpacity={0.55} />
            <Circle cx={30} cy={30} r={4} fill={backgroundColor} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
