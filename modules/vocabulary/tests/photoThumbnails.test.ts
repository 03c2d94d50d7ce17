import { act, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setDeviceConnected } from '@/lib/network/connectivity';
import { buildSavedWord } from '@/tests/factories/savedWord';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import {
  MAX_PREFETCHED_PHOTO_COUNT,
  useDisplayedWord,
  usePrefetchThumbnails,
} from '../data/photoThumbnails';

function buildPhotoWord(photoId) {
  return buildSavedWord({ photo: { id: photoId, width: 1280, height: 960 } });
}

let loadImage;
beforeEach(() => {
  loadImage = jest.spyOn(Image, 'loadAsync').mockClear().mockResolvedValue({ release: jest.fn() });
});

describe('usePrefetchThumbnails', () => {
  it('loads each photo once, with the bearer header', async () => {
    const words = [buildPhotoWord('a'), buildPhotoWord('a'), buildSavedWord()];

    renderHookWithProviders(() => usePrefetchThumbnails(words));

    await waitFor(() => expect(loadImage).toHaveBeenCalledTimes(1));
    expect(loadImage).toHaveBeenCalledWith({
      uri: 'http://localhost/photos/a?size=thumbnail',
      headers: { Authorization: 'Bearer test-token' },
    });
  });

  it('loads a bounded number of photos', async () => {
    const words = Array.from({ length: 100 }, (_, index) => buildPhotoWord(`photo-${index}`));

    renderHookWithProviders(() => usePrefetchThumbnails(words));

    await waitFor(() => expect(loadImage).toHaveBeenCalledTimes(MAX_PREFETCHED_PHOTO_COUNT));
  });
});

describe('useDisplayedWord', () => {
  const word = buildPhotoWord('a');

  beforeEach(() => {
    setDeviceConnected(false);
    loadImage.mockRejectedValueOnce(new Error('Failed to load an image'));
  });

  it('removes a photo that cannot load', async () => {
    const { result } = renderHookWithProviders(() => useDisplayedWord(word));

    await waitFor(() => expect(result.current.photo).toBeNull());
  });

  it('restores the photo after reconnecting', async () => {
    const { result } = renderHookWithProviders(() => useDisplayedWord(word));
    await waitFor(() => expect(result.current.photo).toBeNull());

    act(() => setDeviceConnected(true));

    await waitFor(() => expect(result.current.photo).toEqual(word.photo));
  });
});
