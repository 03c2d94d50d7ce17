import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { setDeviceConnected } from '@/lib/network/connectivity';
import { useSyncQueue } from '@/lib/sync/syncQueue';
import { buildLesson } from '@/tests/factories/lesson';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { formatStepLabel } from '../logic/steps';
import { LessonPlayer } from '../ui/LessonPlayer';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const lesson = buildLesson({ level: 'B1' });

beforeEach(() => {
  jest.useFakeTimers();
  setDeviceConnected(false);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function renderPlayer(overrides = {}) {
  return renderWithProviders(
    <LessonPlayer lesson={{ ...lesson, ...overrides }} content={lesson.content} />,
    { services: { speechRecognition: { getStatus: async () => 'granted' } } },
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeAnswer(answer) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), answer);
  pressButton('Check');
}

it('passes a typed answer with a missing accent, and shows the accented form', () => {
  renderPlayer();

  typeAnswer('esta');

  expect(screen.getByText('¡Muy bien!')).toBeOnTheScreen();
  expect(screen.getByText('Mind the accent: está')).toBeOnTheScreen();
});

it('fails a typed answer that is one letter off', () => {
  renderPlayer();

  typeAnswer('están');

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
});

it('keeps the word bank switch within reach while the keyboard is open', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  renderPlayer();

  pressButton('Use the word bank');

  expect(screen.getByRole('radio', { name: 'son' })).toBeOnTheScreen();
});

it('queues the step result with the last answer', async () => {
  renderPlayer();

  typeAnswer('esta');
  pressButton('Continue');
  typeAnswer('son');
  await act(async () => undefined);

  expect(useSyncQueue.getState().entries).toMatchObject([
    { payload: { id: lesson.id, step: 1, body: { answers: ['está', 'son'], correctCount: 1 } } },
  ]);
});

it('reopens a checked item on its feedback, so that the answer cannot be changed', () => {
  const { unmount } = renderPlayer();
  typeAnswer('son');

  unmount();
  renderPlayer();

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
});

it.each([1, 2, 3, 4, 5])('opens at step %i when the earlier steps have results', async (step) => {
  const stepResults = [1, 2, 3, 4].slice(0, step - 1).map((step) => ({ step }));

  renderPlayer({ stepResults });

  expect(await screen.findByText(formatStepLabel(step))).toBeOnTheScreen();
});

it('lets a screen reader place a tile', () => {
  renderPlayer({ stepResults: [{ step: 1 }, { step: 2 }] });
  const board = screen.getByTestId('tile-board');
  for (const measuredTile of board.children) {
    fireEvent(measuredTile, 'layout', { nativeEvent: { layout: { width: 60, height: 46 } } });
  }
  fireEvent(board, 'layout', { nativeEvent: { layout: { width: 350, height: 1 } } });

  fireEvent(screen.getByLabelText('taza'), 'accessibilityAction');

  expect(screen.getByLabelText('taza, 1')).toBeOnTheScreen();
});
