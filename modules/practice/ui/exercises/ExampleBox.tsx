import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';

/** The muted box around a flashcard's example sentence. */
export function ExampleBox({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().box}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  box: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.surfaceMuted },
}));
