import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { PickedPhoto } from '@/lib/services/Services';
import { useServices } from '@/lib/services/ServicesContext';

/** The photo that Snap & Learn opens with, after Android killed the app behind the camera. */
export const useRecoveredPhoto = create<{ photo: PickedPhoto | null }>(() => ({ photo: null }));

export function usePhotoRecovery(): void {
  const { photoPicker } = useServices();
  useEffect(() => {
    void photoPicker.getPendingPhoto().then((photo) => {
      if (!photo) return;
      useRecoveredPhoto.setState({ photo });
      router.push('/snap');
    });
  }, [photoPicker]);
}
