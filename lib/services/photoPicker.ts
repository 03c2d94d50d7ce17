import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult, PickedPhoto } from './Services';

const MAX_EDGE_PIXELS = 1280;
const JPEG_QUALITY = 0.82;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

function toPickResult({ assets }: ImagePicker.ImagePickerResult): PhotoPickResult {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', photo: { uri: asset.uri, width: asset.width, height: asset.height } };
}

/** Saves `photo` as an upright JPEG whose long edge is at most 1280 px, and returns its URI. */
export async function compressPhoto(photo: PickedPhoto): Promise<string> {
  // The decoded image has its EXIF rotation applied, which the picker's size may not have.
  const uprightImage = await ImageManipulator.manipulate(photo.uri).renderAsync();
  const { width, height } = uprightImage;
  const resizedImage = await ImageManipulator.manipulate(uprightImage)
    .resize(
      width >= height
        ? { width: Math.min(width, MAX_EDGE_PIXELS) }
        : { height: Math.min(height, MAX_EDGE_PIXELS) },
    )
    .renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  uprightImage.release();
  resizedImage.release();
  return uri;
}

export const devicePhotoPicker: PhotoPicker = {
  async isCameraDenied() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  async chooseFromGallery() {
    return toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },

  async getPendingPhoto() {
    const pendingResult = await ImagePicker.getPendingResultAsync();
    if (!pendingResult || !('assets' in pendingResult)) return null;
    const result = toPickResult(pendingResult);
    return result.status === 'picked' ? result.photo : null;
  },

  async createUploadPart(photo) {
    const response = await fetch(await compressPhoto(photo));
    const bytes = new Uint8Array(await response.arrayBuffer());
    // expo/fetch reads a form part through `bytes()`; React Native cannot build a Blob from bytes.
    const part = { name: 'photo.jpg', type: 'image/jpeg', bytes: async () => bytes };
    return part as unknown as Blob;
  },
};
