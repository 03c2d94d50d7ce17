import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/lib/query/queryClient';
import { buildSavedWord } from '@/tests/factories/savedWord';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { getSavedWords } from '../data/useSavedWords';
import { wordsQuery } from '../data/words.queries';
import { SaveWordButton } from '../ui/SaveWordButton';

function removeOneWordOf(wordCount) {
  const words = Array.from({ length: wordCount }, (_, index) =>
    buildSavedWord({ lemma: `palabra ${index}` }),
  );
  queryClient.setQueryData(wordsQuery.queryKey, words);
  renderWithProviders(<SaveWordButton sense={words[0]} />);
  fireEvent.press(screen.getByRole('button', { name: /^Remove/ }));
}

it('deletes at once at the limit, where Undo still has room', async () => {
  removeOneWordOf(50);

  await waitFor(() => expect(getSavedWords()).toHaveLength(49));
});

it('asks first above the limit, where the word could not be saved again', async () => {
  removeOneWordOf(51);
  expect(getSavedWords()).toHaveLength(51);

  fireEvent.press(screen.getByRole('button', { name: 'Delete word' }));

  await waitFor(() => expect(getSavedWords()).toHaveLength(50));
});
