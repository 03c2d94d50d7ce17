import { useWindowDimensions } from 'react-native';

/** Below this width, Home's titles do not fit on one line in the `title` variant. */
const MIN_TITLE_WIDTH = 390;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_TITLE_WIDTH;
}
