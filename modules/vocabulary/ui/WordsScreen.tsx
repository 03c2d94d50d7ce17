import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorView } from '@/components/ErrorView';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { formatCount } from '@/lib/text/formatCount';
import { useMe } from '@/modules/auth/data/learner';

import { useSavedWords } from '../data/useSavedWords';
import { isAtWordLimit } from '../logic/savedWord';
import { EmptyWordsView } from './EmptyWordsView';
import { WordList } from './WordList';

export function WordsScreen(): ReactElement {
  const { words, error, refetch } = useSavedWords();

  const header = (
    <ScreenHeader
      title="Words"
      leading="none"
      trailing={
        <>
          {words && <WordCount wordCount={words.length} />}
          <IconButton icon="add" label="Add a word" onPress={() => router.navigate('/add-word')} />
        </>
      }
    />
  );

  if (words?.length) {
    return (
      <Screen isTab header={header} isScrollable={false} contentStyle={styles.list}>
        <WordList words={words} onRefresh={refetch} />
      </Screen>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (words) return <EmptyWordsView />;
    if (error) return <ErrorView error={error} onRetry={refetch} />;
    return <Skeleton heights={[168, 54, 40, 76, 76, 76]} />;
  }

  return (
    <Screen isTab header={header}>
      {renderPlaceholder()}
    </Screen>
  );
}

function WordCount({ wordCount }: { wordCount: number }): ReactElement {
  const { savedWordLimit } = useMe().quota;
  const isAtLimit = isAtWordLimit(wordCount, savedWordLimit);
  return (
    <AppText
      variant={isAtLimit ? 'captionBold' : 'caption'}
      color={isAtLimit ? 'premium' : 'textMuted'}
      maxFontSizeMultiplier={1.4}
    >
      {savedWordLimit === null
        ? formatCount(wordCount, 'word')
        : `${wordCount} of ${savedWordLimit}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
});
