import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SpeechOutcome } from '@/modules/vocabulary/data/speech';
import { buildStory, buildTopic } from '@/tests/factories/topic';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { StoryPlayer } from '../ui/StoryPlayer';

const mockSpeech = { speak: jest.fn(), stop: jest.fn() };
jest.mock('@/modules/vocabulary/data/useSpeech', () => ({
  ...jest.requireActual('@/modules/vocabulary/data/useSpeech'),
  useSpeech: () => mockSpeech,
}));

let resolveUtterance: (outcome: SpeechOutcome) => void;

const endUtterance = (outcome: SpeechOutcome) => act(async () => resolveUtterance(outcome));
const pressControl = (label: string) => fireEvent.press(screen.getByLabelText(label));
const getSpokenTexts = () => mockSpeech.speak.mock.calls.map(([text]) => text);

beforeEach(async () => {
  mockSpeech.stop.mockReset();
  mockSpeech.speak.mockReset();
  mockSpeech.speak.mockImplementation(() => new Promise((resolve) => (resolveUtterance = resolve)));
  renderWithProviders(<StoryPlayer topic={buildTopic()} story={buildStory()} />);
  fireEvent.press(await screen.findByLabelText('Play story'));
});

it('highlights and speaks the next sentence when one finishes', async () => {
  await endUtterance('finished');

  expect(getSpokenTexts()).toEqual(['Ana compra fruta.', 'Leo come pan.']);
  expect(screen.getByLabelText('Sentence 2, current')).toBeOnTheScreen();
});

it('starts from the first sentence after the story has ended', async () => {
  pressControl('Play sentence 3');
  await endUtterance('finished');

  pressControl('Play again');

  expect(getSpokenTexts().at(-1)).toBe('Ana compra fruta.');
});

it('stops the audio on pause and resumes at the same sentence', async () => {
  await endUtterance('finished');

  pressControl('Pause');
  pressControl('Resume');

  expect(mockSpeech.stop).toHaveBeenCalledTimes(1);
  expect(getSpokenTexts().slice(1)).toEqual(['Leo come pan.', 'Leo come pan.']);
});

it('repeats the current sentence slowly when slow playback is turned on', () => {
  pressControl('Slow playback');

  expect(mockSpeech.speak).toHaveBeenLastCalledWith('Ana compra fruta.', { isSlow: true });
});

it('pauses without stopping the audio that interrupted it', async () => {
  await endUtterance('stopped');

  expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
  expect(mockSpeech.stop).not.toHaveBeenCalled();
});

it('pauses when no Spanish voice is available', async () => {
  await endUtterance('unavailable');

  expect(getSpokenTexts()).toHaveLength(1);
  expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
});

it('ignores the outcome of a sentence that the learner skipped', async () => {
  const resolveSkippedUtterance = resolveUtterance;
  pressControl('Next sentence');

  await act(async () => resolveSkippedUtterance('stopped'));

  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});

it('shows translations only on request', () => {
  expect(screen.queryByText('Ana buys fruit.')).toBeNull();

  pressControl('Show translation');

  expect(screen.getByText('Ana buys fruit.')).toBeOnTheScreen();
});
