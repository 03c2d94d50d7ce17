import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { setDeviceConnected } from '@/lib/network/connectivity';
import { useSyncQueue } from '@/lib/sync/syncQueue';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { finishPracticeOperation } from '../data/practice.sync';
import { ALL_WORDS_SCOPE } from '../logic/selectWords';
import { SessionPlayer } from '../ui/SessionPlayer';
import { buildWord } from './sessionFixtures';

const taza = buildWord('taza', 'cup');
const coche = buildWord('coche', 'car', { article: 'el' });
const carro = buildWord('carro', 'car', { article: 'el' });

beforeEach(() => setDeviceConnected(false));

function renderSession(mode, savedWords) {
  const services = {
    audioPlayer: { play: jest.fn(), stop: jest.fn() },
    deviceSpeech: { speak: jest.fn(async () => 'finished'), stop: jest.fn() },
  };
  renderWithProviders(
    <SessionPlayer
      mode={mode}
      scope={ALL_WORDS_SCOPE}
      savedWords={savedWords}
      onKeepGoing={jest.fn()}
    />,
    { services },
  );
  return services.deviceSpeech;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function typeAnswer(text) {
  await userEvent.paste(screen.getByLabelText('Your answer'), text);
  await pressButton('Check');
}

function listFinishedSessions() {
  const { entries } = useSyncQueue.getState();
  return entries
    .filter(({ type }) => type === finishPracticeOperation.type)
    .map((it) => it.payload);
}

describe('offline', () => {
  it('queues the finished session with its first-answer score', async () => {
    renderSession('typing', [taza]);

    await pressButton("I don't know");
    await pressButton('Continue');
    await typeAnswer('taza');
    await pressButton('Continue');

    expect(listFinishedSessions()).toMatchObject([{ mode: 'typing', correct: 0, total: 1 }]);
  });

  it('finishes under the same id after an undo from the results', async () => {
    renderSession('flashcards', [taza]);
    await pressButton('Show answer');
    await pressButton('I knew it');
    await screen.findByLabelText('Score 1/1');

    await pressButton('Undo last answer');
    await pressButton('Show answer');
    await pressButton('I knew it');
    await screen.findByLabelText('Score 1/1');

    const [first, second] = listFinishedSessions();
    expect(second.id).toBe(first.id);
  });

  it('queues nothing when every exercise is skipped', async () => {
    renderSession('listening', [taza]);

    await pressButton("Can't listen now");

    expect(useSyncQueue.getState().entries).toEqual([]);
  });
});

describe('flashcards', () => {
  it('offers no grade until the card has turned, so that a double tap grades nothing', async () => {
    renderSession('flashcards', [taza]);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Show answer' }));

    expect(screen.queryByRole('button', { name: 'I knew it' })).toBeNull();
    expect(await screen.findByRole('button', { name: 'I knew it' })).toBeOnTheScreen();
  });
});

describe('autoplay', () => {
  it('pronounces a word when its answer is revealed', async () => {
    const { speak } = renderSession('choice', [taza]);

    await pressButton('la taza');

    expect(speak).toHaveBeenCalledWith('la taza', expect.anything());
  });

  it('stays muted in the next session', async () => {
    renderSession('choice', [taza]);
    await pressButton('Mute answers');
    screen.unmount();
    const { speak } = renderSession('choice', [taza]);

    await pressButton('la taza');

    expect(speak).not.toHaveBeenCalled();
  });

  it('is muted after listening is skipped', async () => {
    renderSession('mixed', [{ ...taza, box: 3 }, coche]);

    await pressButton("Can't listen now");

    expect(screen.getByRole('button', { name: 'Read answers aloud' })).toBeOnTheScreen();
  });

  it('is muted once the phone proves to have no Spanish voice', async () => {
    const { speak } = renderSession('choice', [taza]);
    speak.mockResolvedValue('no_spanish_voice');

    await pressButton('la taza');

    expect(await screen.findByRole('button', { name: 'Read answers aloud' })).toBeOnTheScreen();
  });
});

describe('typing', () => {
  it('keeps the same field mounted between exercises, so that the keyboard stays up', async () => {
    renderSession('typing', [taza, coche]);
    const field = screen.getByLabelText('Your answer');

    await typeAnswer('taza');
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'car' })).toBeOnTheScreen();
    expect(field).toBeOnTheScreen();
  });

  it('keeps the answer hidden after a typo', async () => {
    renderSession('typing', [taza]);

    await typeAnswer('tada');

    expect(screen.getByRole('heading', { name: 'Almost' })).toBeOnTheScreen();
    expect(screen.queryByText(/taza/)).toBeNull();
  });

  it('does not spend the retry on an unchanged answer', async () => {
    renderSession('typing', [taza]);

    await typeAnswer('tada');

    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('still allows a typo after a synonym', async () => {
    renderSession('typing', [coche, carro]);

    await typeAnswer('carro');
    await typeAnswer('cohce');

    expect(screen.getByRole('heading', { name: 'Almost' })).toBeOnTheScreen();
  });
});

describe('matching', () => {
  it('explains a mismatched word once the board is complete', async () => {
    const meanings = { taza: 'cup', mesa: 'table', vaca: 'cow', luz: 'light', casa: 'house' };
    const pairs = Object.entries(meanings);
    renderSession(
      'matching',
      pairs.map(([lemma, meaning]) => buildWord(lemma, meaning)),
    );

    for (const [lemma, meaning] of [['taza', 'cow'], ...pairs.reverse()]) {
      await pressButton(`la ${lemma}`);
      await pressButton(new RegExp(`^${meaning}`));
    }

    expect(screen.getByText(/means/)).toHaveTextContent('la taza means “cup”');
  });
});

describe('listening', () => {
  it('keeps the word out of the labels of the play buttons', async () => {
    renderSession('listening', [{ ...taza, box: 4 }]);

    await screen.findByRole('button', { name: 'Play the word slowly' });

    expect(screen.queryByLabelText(/taza/)).toBeNull();
  });
});
