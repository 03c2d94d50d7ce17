import { type TextVariant, typography } from '@/constants/theme';

/** A little above the mean glyph width of Nunito ExtraBold, as a fraction of the font size. */
const GLYPH_WIDTH_FRACTION = 0.55;

export interface TextSizing {
  /** Largest first. */
  candidates: readonly { variant: TextVariant; maxLineCount: number }[];
  fallback: TextVariant;
}

/** Returns the first variant in which `text` fits lines of `lineWidth` with no word broken. */
export function chooseTextVariant(
  text: string,
  lineWidth: number,
  { candidates, fallback }: TextSizing,
): TextVariant {
  const longestWordLength = Math.max(...text.split(' ').map((word) => word.length));
  const fittingCandidate = candidates.find(({ variant, maxLineCount }) => {
    const lineLength = lineWidth / (typography[variant].fontSize * GLYPH_WIDTH_FRACTION);
    return longestWordLength <= lineLength && text.length <= lineLength * maxLineCount;
  });
  return fittingCandidate?.variant ?? fallback;
}
