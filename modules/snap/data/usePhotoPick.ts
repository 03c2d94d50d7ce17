import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { showToast } from '@/lib/feedback/toasts';
import type { PhotoPickResult, PickedPhoto } from '@/lib/services/Services';
import { useServices } from '@/lib/services/ServicesContext';

import { useRecoveredPhoto } from './recoveredPhoto';

export type PhotoSource = 'camera' | 'gallery';

interface PhotoPick {
  photo: PickedPhoto | null;
  source: PhotoSource;
  isCameraDenied: boolean;
  /** Cancelling the system picker keeps the current photo. */
  pickPhoto: (source: PhotoSource) => Promise<void>;
  discardPhoto: () => void;
}

export function usePhotoPick(): PhotoPick {
  const { photoPicker } = useServices();
  const [photo, setPhoto] = useState(() => useRecoveredPhoto.getState().photo);
  const [source, setSource] = useState<PhotoSource>('camera');
  useEffect(() => useRecoveredPhoto.setState({ photo: null }), []);

  // Refetched on focus, so returning from the system settings clears the denied state.
  const { data: isBlocked = false, dataUpdatedAt: checkedAt } = useQuery({
    queryKey: ['isCameraDenied'],
    queryFn: () => photoPicker.isCameraDenied(),
    staleTime: 0,
    meta: { persistLimit: 0 },
  });
  const [deniedAt, setDeniedAt] = useState(0);

  function applyResult(result: PhotoPickResult, pickedSource: PhotoSource): void {
    if (result.status === 'picked') {
      setPhoto(result.photo);
      setSource(pickedSource);
    } else if (result.status === 'denied') {
      setPhoto(null);
      setDeniedAt(Date.now());
    }
  }

  async function pickPhoto(pickedSource: PhotoSource): Promise<void> {
    try {
      const pick =
        pickedSource === 'camera' ? photoPicker.takePhoto() : photoPicker.chooseFromGallery();
      applyResult(await pick, pickedSource);
    } catch {
      showToast({
        message: `Ojeada couldn't get a photo from the ${pickedSource}. Please try again.`,
      });
    }
  }

  return {
    photo,
    source,
    isCameraDenied: isBlocked || deniedAt > checkedAt,
    pickPhoto,
    discardPhoto: () => setPhoto(null),
  };
}
