import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useColors } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { findExampleForms, type WordSource } from '@/modules/vocabulary/logic/wordSource';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';

interface SuggestedWordsProps {
  source: WordSource;
  text: string;
}

/** The photo's words. Each gets a check mark once `text` uses it. */
export function SuggestedWords({ source, text }: SuggestedWordsProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.words}>
      <AppText variant="captionBold" color="textMuted" style={styles.title}>
        Try to use these words
      </AppText>
      {source.objects?.map((sense, index) => {
        const headword = formatHeadword(sense);
        const isUsed = findExampleForms({ ...sense, example: text }).length > 0;
        return (
          <Touchable
            key={index}
            aria-label={isUsed ? `${headword}, used` : headword}
            onPress={() => openWordSheet({ sense, source })}
            style={styles.target}
          >
            <View
              style={[
                styles.word,
                {
                  borderColor: isUsed ? colors.accent : colors.border,
                  backgroundColor: isUsed ? colors.primaryTint : colors.surface,
                },
              ]}
            >
              <Icon
                name={isUsed ? 'checkmark-circle' : 'ellipse-outline'}
                size={16}
                color={isUsed ? 'primary' : 'borderStrong'}
              />
              <AppText
                variant="label"
                color={isUsed ? 'primary' : 'text'}
                isSpanish
                style={styles.label}
              >
                {headword}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { width: '100%' },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  word: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
