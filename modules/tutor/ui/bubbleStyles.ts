import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';

const TAIL_RADIUS = 6;

const bubble = {
  maxWidth: '88%',
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
  borderRadius: radii.card,
} as const;

export const useBubbleStyles = createThemedStyles((colors) => ({
  tutor: {
    ...bubble,
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  learner: {
    ...bubble,
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
}));
