import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { StateView } from '@/components/StateView';

export function NoWordsView(): ReactElement {
  return (
    <StateView
      icon="albums"
      title="Nothing to practise yet"
      message="Tap any Spanish word in a lesson to save it, or add one yourself. One word is enough to start."
    >
      <Button label="Add a word" icon="add" onPress={() => router.replace('/add-word')} />
    </StateView>
  );
}
