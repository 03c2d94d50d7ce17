import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildMe } from '@/tests/factories/me';
import { buildTopic } from '@/tests/factories/topic';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { StartLessonFooter } from '../ui/StartLessonFooter';

const mockCreateLesson = jest.fn(() => 'lesson-id');
jest.mock('@/modules/lesson/data/useCreateLesson', () => ({
  useCreateLesson: () => mockCreateLesson,
}));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, useFocusEffect: jest.fn() }));

const pressStart = () => userEvent.press(screen.getByRole('button', { name: 'Start a lesson' }));

beforeEach(() => jest.clearAllMocks());

it('creates one lesson for a double tap', async () => {
  renderWithProviders(<StartLessonFooter topic={buildTopic()} />);

  await pressStart();
  await pressStart();

  expect(mockCreateLesson).toHaveBeenCalledTimes(1);
});

it('opens the Paywall instead when the quota is used', async () => {
  const me = buildMe({ quota: { ...buildMe().quota, remainingLessonCount: 0 } });
  renderWithProviders(<StartLessonFooter topic={buildTopic()} />, { me });

  await pressStart();

  expect(mockCreateLesson).not.toHaveBeenCalled();
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/paywall',
    params: { reason: 'lesson' },
  });
});
