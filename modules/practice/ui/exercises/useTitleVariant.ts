import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/constants/theme';

import { chooseTextVariant, type TextSizing } from '../../logic/textFit';

export const MAX_TITLE_FONT_SCALE = 1.4;
/** The horizontal padding of the screen, a flashcard and its panel together. */
const HORIZONTAL_INSET = 96;

const PANEL_SIZING: TextSizing = {
  candidates: [
    { variant: 'display', maxLineCount: 1 },
    { variant: 'title', maxLineCount: 2 },
  ],
  fallback: 'heading',
};
const CAPTION_SIZING: TextSizing = {
  candidates: [{ variant: 'title', maxLineCount: 1 }],
  fallback: 'heading',
};

/** Returns the largest variant for `text`, which is larger if it has a panel to itself. */
export function useTitleVariant(text: string, hasOwnPanel: boolean): TextVariant {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = (width - HORIZONTAL_INSET) / Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  return chooseTextVariant(text, lineWidth, hasOwnPanel ? PANEL_SIZING : CAPTION_SIZING);
}
