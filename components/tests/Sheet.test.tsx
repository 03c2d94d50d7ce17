import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { clearToasts, showToast } from '@/lib/feedback/toasts';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { Sheet } from '../Sheet';
import { ToastHost } from '../ToastHost';

function SheetOverToastHost({ isOpen }: { isOpen: boolean }) {
  return (
    <>
      <ToastHost />
      {isOpen && <Sheet label="Word" onClose={jest.fn()} />}
    </>
  );
}

beforeEach(clearToasts);

it('shows a toast once, above the open sheet', () => {
  renderWithProviders(<SheetOverToastHost isOpen />);

  act(() => showToast({ message: 'Saved' }));

  expect(screen.getAllByText('Saved')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
});

it('keeps the toast after the sheet closes', () => {
  renderWithProviders(<SheetOverToastHost isOpen />);
  act(() => showToast({ message: 'Saved' }));

  screen.rerender(<SheetOverToastHost isOpen={false} />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
