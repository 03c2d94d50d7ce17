import { screen } from '@testing-library/react-native';

import { useSavedWords } from '@/modules/vocabulary/data/useSavedWords';
import { buildMe } from '@/tests/factories/me';
import { buildSavedWord } from '@/tests/factories/savedWord';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { FreeAllowance } from '../ui/FreeAllowance';

jest.mock('@/modules/vocabulary/data/useSavedWords');

function renderAllowance(wordCount: number, expiresAt: string | null) {
  const words = Array.from({ length: wordCount }, () => buildSavedWord());
  jest.mocked(useSavedWords).mockReturnValue({ words, error: null, refetch: jest.fn() });
  renderWithProviders(<FreeAllowance />, {
    me: buildMe({ entitlement: { tier: 'free', expiresAt } }),
  });
}

it('tells a downgraded learner over the word limit when saving works again', async () => {
  renderAllowance(62, '2026-12-02T12:00:00Z');

  expect(await screen.findByText(/once you have fewer than 50/)).toBeOnTheScreen();
});

it('mentions no downgrade to a learner who never had premium', async () => {
  renderAllowance(50, null);

  expect(await screen.findByText('50 of 50 used')).toBeOnTheScreen();
  expect(screen.queryByText(/still here/)).toBeNull();
});
