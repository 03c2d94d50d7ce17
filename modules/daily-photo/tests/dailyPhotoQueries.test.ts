import { act, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { useToday } from '@/lib/dates/useToday';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { useCurrentDailyPhoto, useOpenedDailyPhoto } from '../data/dailyPhoto.queries';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('@/lib/dates/useToday');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens the photo of 11 January over Home, then moves the date to 12 January. */
async function passMidnightWithPhotoOpen() {
  useIsFocused.mockReturnValue(false);
  useToday.mockReturnValue('2027-01-11');
  fetch.mockImplementation(async () => Response.json({ date: useToday() }));
  const home = renderHookWithProviders(() => useCurrentDailyPhoto().data);
  const player = renderHookWithProviders(() => useOpenedDailyPhoto().data);
  await waitFor(() => expect(player.result.current).toBeDefined());

  useToday.mockReturnValue('2027-01-12');
  home.rerender();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return { home, player };
}

it('keeps the open photo past midnight', async () => {
  const { player } = await passMidnightWithPhotoOpen();

  expect(player.result.current.date).toBe('2027-01-11');
});

it("loads the new day's photo when Home regains the focus", async () => {
  const { home } = await passMidnightWithPhotoOpen();

  useIsFocused.mockReturnValue(true);
  home.rerender();

  await waitFor(() => expect(home.result.current.date).toBe('2027-01-12'));
});
