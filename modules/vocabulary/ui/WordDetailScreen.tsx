import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ErrorView } from '@/components/ErrorView';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { PhotoHeader } from '@/components/photo/PhotoHeader';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { spacing } from '@/constants/theme';
import { goBack } from '@/lib/navigation/goBack';

import { useDisplayedWord } from '../data/photoThumbnails';
import { usePrefetchMeanings } from '../data/usePrefetchMeanings';
import { useSavedWords } from '../data/useSavedWords';
import { formatHeadword, type SavedWord } from '../logic/savedWord';
import { ExampleSentence } from './ExampleSentence';
import { MeaningEditor } from './MeaningEditor';
import { useWordDeletion } from './useWordDeletion';
import { WordHeading } from './WordHeading';
import { WordProgressCard } from './WordProgressCard';
import { WordThumbnail } from './WordThumbnail';

export function WordDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { words, error, refetch } = useSavedWords();
  // A deleted word stays on the screen while the screen slides away.
  const [deletedWord, setDeletedWord] = useState<SavedWord>();
  const word = words?.find((savedWord) => savedWord.id === id) ?? deletedWord;

  if (word) {
    const leaveScreen = (): void => {
      setDeletedWord(word);
      goBack();
    };
    return <WordDetail word={word} onDeleted={leaveScreen} />;
  }

  function renderPlaceholder(): ReactElement {
    if (words) {
      return (
        <StateView
          icon="albums"
          title="Not in your words"
          message="This word is no longer in your list."
        >
          <Button label="See your words" onPress={() => router.dismissTo('/words')} />
        </StateView>
      );
    }
    if (error) return <ErrorView error={error} onRetry={refetch} />;
    return <Skeleton heights={[220, 180, 140]} />;
  }

  return <Screen header={<ScreenHeader />}>{renderPlaceholder()}</Screen>;
}

interface WordDetailProps {
  word: SavedWord;
  onDeleted: () => void;
}

function WordDetail({ word, onDeleted }: WordDetailProps): ReactElement {
  const { requestDeletion, confirmationSheet } = useWordDeletion(onDeleted);
  const { photo, position } = useDisplayedWord(word);
  usePrefetchMeanings([word.example]);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Saved word"
          trailing={
            <IconButton
              icon="trash-outline"
              label="Delete word"
              onPress={() => requestDeletion(word)}
            />
          }
        />
      }
      footer={
        <Footer>
          <Button
            label="Practise this word"
            onPress={() => router.navigate({ pathname: '/practice', params: { wordIds: word.id } })}
          />
        </Footer>
      }
    >
      {photo && (
        <PhotoHeader
          photo={photo}
          markers={position ? [{ position, label: formatHeadword(word) }] : []}
          style={styles.photo}
        />
      )}
      <Card style={styles.card}>
        {!photo && (
          <View style={styles.initial}>
            <WordThumbnail word={word} size={88} />
          </View>
        )}
        <WordHeading word={word} isCentered={!photo} />
        {!photo && <Divider />}
        <MeaningEditor word={word} />
        <ExampleSentence word={word} source={{ photo: word.photo, objects: [word] }} />
      </Card>
      <WordProgressCard word={word} />
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 10 },
  initial: { alignItems: 'center', paddingTop: spacing.sm },
  card: { gap: spacing.sm },
});
