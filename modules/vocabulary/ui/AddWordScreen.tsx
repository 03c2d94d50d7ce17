import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AnswerField } from '@/components/AnswerField';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { durations, spacing } from '@/constants/theme';

import { type LookupQuery, parseLookupQuery } from '../logic/lookupQuery';
import { WordLookup } from './WordLookup';

export function AddWordScreen(): ReactElement {
  const { query: initialText = '' } = useLocalSearchParams<{ query?: string }>();
  const [text, setText] = useState(initialText);
  const [query, setQuery] = useState<LookupQuery | null>(
    initialText === '' ? null : parseLookupQuery(initialText),
  );

  function lookUpText(): void {
    const submittedQuery = parseLookupQuery(text);
    setQuery(submittedQuery);
    if (submittedQuery.form) Keyboard.dismiss();
  }

  return (
    <Screen
      header={<ScreenHeader title="Add a word" />}
      footer={
        !query?.form && (
          <Footer>
            <Button label="Look up" icon="search" onPress={lookUpText} />
          </Footer>
        )
      }
    >
      <AnswerField
        label="Spanish word"
        placeholder="Type a Spanish word"
        value={text}
        error={query?.error}
        onChangeText={(changedText) => {
          setText(changedText);
          setQuery(null);
        }}
        onSubmit={lookUpText}
      />
      {query?.form ? (
        <Animated.View key={query.form} entering={FadeInDown.duration(durations.normal)}>
          <Card style={styles.result}>
            <WordLookup word={{ form: query.form }} />
          </Card>
        </Animated.View>
      ) : (
        <AppText color="textMuted">
          Heard it in a song, or saw it on a sign? Type it as you met it. Plurals and verb forms
          lead to the word to learn.
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.lg },
});
