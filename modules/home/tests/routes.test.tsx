// The browser scenarios cannot catch an error that only a native renderer raises.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { buildApiResponses } from '@/tests/factories/apiResponses';
import { buildMe } from '@/tests/factories/me';
import { findStringsOutsideText } from '@/tests/utils/findStringsOutsideText';
import { renderApp } from '@/tests/utils/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const LEARNER_ROUTES = [
  ['/', 'Photo of the Day'],
  ['/topics', 'La comida'],
  ['/words', 'meaning of taza'],
  ['/tutor', 'Say hello'],
  ['/snap', 'Choose from gallery'],
  ['/lessons', 'Un café solo'],
  ['/lesson/step-1', 'Fill the gaps'],
  ['/lesson/step-2', 'Reading'],
  ['/lesson/step-3', 'The cup and the table.'],
  ['/lesson/step-4', 'What do you see?'],
  ['/lesson/step-5', 'Conversation'],
  ['/chat?lessonId=step-1', 'Ask about this lesson'],
  ['/daily-photo', 'Explore'],
  ['/topic/food', 'meaning of fruta'],
  ['/create-topic', 'Create my topic'],
  ['/word/word-taza', 'meaning of taza'],
  ['/add-word', 'Look up'],
  ['/practice', 'Flashcards'],
  ['/practice/session?mode=flashcards', 'Show answer'],
  ['/practice/session?mode=choice', 'meaning of'],
  ['/practice/session?mode=listening', "Can't listen now"],
  ['/practice/session?mode=typing', 'meaning of'],
  ['/practice/session?mode=matching', 'meaning of'],
  ['/settings', 'Native language'],
  ['/settings/credits', 'CC0'],
  ['/settings/delete-account', 'learner@example.com'],
  ['/settings/language', 'Arabic'],
  ['/settings/placement', 'Question 1 of 5'],
  ['/settings/subscription', 'Unlimited photo lessons'],
  ['/settings/voice', 'Lucía'],
  ['/missing', 'Go to Home'],
];

const ONBOARDING_ROUTES = [
  ['/', 'Arabic'],
  ['/onboarding/level', 'C2'],
  ['/onboarding/goals', 'Moving abroad'],
  ['/onboarding/interests', 'Music'],
];

const SIGNED_OUT_ROUTES = [
  ['/', 'Get started'],
  ['/sign-in', 'Forgot your password?'],
  ['/sign-up', 'Create account'],
  ['/forgot-password', 'Send code'],
];

const consoleErrorSpy = jest.spyOn(console, 'error');

async function expectScreenWithText(text: string) {
  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(consoleErrorSpy).not.toHaveBeenCalled();
}

beforeEach(() => {
  consoleErrorSpy.mockReset();
  jest.mocked(SplashScreen.hide).mockClear();
});

it.each(LEARNER_ROUTES)('opens %s for a premium learner', async (path, expectedText) => {
  renderApp({ path, responses: buildApiResponses() });

  await expectScreenWithText(expectedText);
});

it('opens a story from its topic', async () => {
  renderApp({ path: '/topic/food', responses: buildApiResponses() });
  await screen.findByText('meaning of fruta');

  act(() => router.push('/story?topicId=food&level=beginner'));

  await expectScreenWithText('compra');
});

it('opens the paywall for a free learner', async () => {
  const me = buildMe();
  renderApp({
    path: '/paywall?reason=lesson',
    responses: { ...buildApiResponses(), '/me': me, '/me/profile': me },
  });

  await expectScreenWithText('Yearly');
});

it.each(ONBOARDING_ROUTES)('opens %s for a learner with no profile', async (path, expectedText) => {
  renderApp({ path, responses: { '/me': { ...buildMe(), profile: null } } });

  await expectScreenWithText(expectedText);
});

it.each(SIGNED_OUT_ROUTES)('opens %s when signed out', async (path, expectedText) => {
  renderApp({ path, responses: {}, readSession: async () => null });

  await expectScreenWithText(expectedText);
});

it('keeps the splash screen until the session is restored', async () => {
  renderApp({ responses: {}, readSession: async () => null });
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await screen.findByText('Get started');

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('recovers from a cached response that breaks rendering', async () => {
  const responses = { ...buildApiResponses(), '/lessons': { items: [null] } };
  renderApp({ responses });
  await screen.findByText('Something went wrong');
  Object.assign(responses, buildApiResponses());

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Your lessons')).toBeOnTheScreen();
});
