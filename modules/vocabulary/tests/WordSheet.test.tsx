import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/lib/query/queryClient';
import { buildSavedWord } from '@/tests/factories/savedWord';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { getSavedWords } from '../data/useSavedWords';
import { voicesQuery } from '../data/useVoices';
import { wordsQuery } from '../data/words.queries';
import { SpanishText } from '../ui/SpanishText';
import { WordSheetHost } from '../ui/WordSheetHost';

const photo = { id: 'photo-id', width: 1280, height: 960 };
const cup = buildSavedWord({ position: { x: 0.2, y: 0.4 } });

function renderText(props = {}) {
  queryClient.setQueryData(wordsQuery.queryKey, []);
  queryClient.setQueryData(voicesQuery.queryKey, { isServerAudioAvailable: false, voices: [] });
  const deviceSpeech = { speak: jest.fn(async () => 'finished'), stop: jest.fn() };
  renderWithProviders(
    <>
      <SpanishText
        text="Es de día. Hay dos tazas aquí."
        source={{ photo, objects: [cup], lessonId: 'lesson-id' }}
        {...props}
      />
      <WordSheetHost />
    </>,
    { services: { deviceSpeech, audioPlayer: { stop: jest.fn() } } },
  );
  return { deviceSpeech };
}

it('plays a tapped word and shows its lemma', async () => {
  const { deviceSpeech } = renderText();

  fireEvent.press(screen.getByRole('link', { name: 'tazas' }));

  expect(await screen.findByRole('heading', { name: 'la taza' })).toBeOnTheScreen();
  expect(deviceSpeech.speak).toHaveBeenCalledWith('tazas', expect.anything());
});

it('saves a word with its sentence, photo, marker and lesson', async () => {
  renderText();
  fireEvent.press(screen.getByRole('link', { name: 'tazas' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Save word' }));

  await screen.findByText('Saved to your words');
  expect(getSavedWords()).toMatchObject([
    {
      lemma: 'taza',
      example: 'Hay dos tazas aquí.',
      exampleForm: 'tazas',
      photo,
      position: cup.position,
      sourceLessonId: 'lesson-id',
    },
  ]);
});

describe('a source in an earlier native language', () => {
  const { translationLanguage, ...frenchCup } = { ...cup, translation: 'tasse' };
  const source = { objects: [frenchCup], language: 'fr' };

  async function saveTappedWord(form) {
    fireEvent.press(screen.getByRole('link', { name: form }));
    fireEvent.press(await screen.findByRole('button', { name: 'Save word' }));
    await screen.findByText('Saved to your words');
  }

  it("labels the source's own word with the source's language", async () => {
    renderText({ source });

    await saveTappedWord('tazas');

    expect(getSavedWords()).toMatchObject([{ translation: 'tasse', translationLanguage: 'fr' }]);
  });

  it("labels a dictionary word with the learner's native language", async () => {
    const senses = [{ ...frenchCup, lemma: 'día', translation: 'day' }];
    queryClient.setQueryData(['dictionary'], {
      language: 'en',
      entries: [{ form: 'día', senses }],
    });
    renderText({ source });

    await saveTappedWord('día');

    expect(getSavedWords()).toMatchObject([{ translation: 'day', translationLanguage: 'en' }]);
  });
});

it('has no tappable word where that would reveal an answer', () => {
  renderText({ isTappable: false });

  expect(screen.queryAllByRole('link')).toEqual([]);
});
