import { create } from 'zustand';

import { compressPhoto, devicePhotoPicker } from '@/lib/services/photoPicker';
import type { PhotoPicker, PhotoPickResult } from '@/lib/services/Services';

import { useDevSwitches } from './devSwitches';

interface SampleGalleryState {
  /** Set while the gallery is open. */
  resolvePick: ((result: PhotoPickResult) => void) | null;
  /** True if the last picked photo was not a sample, so the sample tutor cannot recognize it. */
  isPhotoUnknown: boolean;
}

export const useSampleGallery = create<SampleGalleryState>(() => ({
  resolvePick: null,
  isPhotoUnknown: false,
}));

function openSampleGallery(): Promise<PhotoPickResult> {
  return new Promise((resolvePick) => useSampleGallery.setState({ resolvePick }));
}

function isCameraSwitchedOff(): boolean {
  return useDevSwitches.getState().camera === 'denied';
}

/** The real camera, with the sample photos offered beside the real gallery. */
export const phonePhotoPicker: PhotoPicker = {
  ...devicePhotoPicker,
  isCameraDenied: async () => isCameraSwitchedOff() || devicePhotoPicker.isCameraDenied(),
  async takePhoto() {
    if (isCameraSwitchedOff()) return { status: 'denied' };
    const result = await devicePhotoPicker.takePhoto();
    useSampleGallery.setState({ isPhotoUnknown: result.status === 'picked' });
    return result;
  },
  chooseFromGallery: openSampleGallery,
};

/** A browser has no system camera, so both sources open the sample gallery. */
export const browserPhotoPicker: PhotoPicker = {
  isCameraDenied: async () => isCameraSwitchedOff(),
  takePhoto: async () => (isCameraSwitchedOff() ? { status: 'denied' } : openSampleGallery()),
  chooseFromGallery: openSampleGallery,
  getPendingPhoto: async () => null,
  createUploadPart: async (photo) => (await fetch(await compressPhoto(photo))).blob(),
};
