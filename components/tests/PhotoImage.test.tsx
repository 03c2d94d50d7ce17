import { act, fireEvent, screen } from '@testing-library/react-native';

import { setDeviceConnected } from '@/lib/network/connectivity';
import { renderWithProviders } from '@/tests/utils/renderWithProviders';

import { PhotoImage } from '../photo/PhotoImage';

function failLoadOffline({ isThumbnail }: { isThumbnail: boolean }) {
  setDeviceConnected(false);
  renderWithProviders(
    <PhotoImage
      photo={{ id: 'cup', width: 4, height: 3 }}
      isThumbnail={isThumbnail}
      testID="photo"
    />,
  );
  fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'Offline' } });
}

it('falls back to the thumbnail, with the bearer header, when offline', () => {
  failLoadOffline({ isThumbnail: false });

  expect(screen.getByTestId('photo').props.source).toEqual([
    {
      uri: 'http://localhost/photos/cup?size=thumbnail',
      headers: { Authorization: 'Bearer test-token' },
    },
  ]);
});

it('mounts a new image view for a failed thumbnail on reconnection', () => {
  failLoadOffline({ isThumbnail: true });
  const failedView = screen.getByTestId('photo');

  act(() => setDeviceConnected(true));

  expect(screen.getByTestId('photo') === failedView).toBe(false);
});
