import { callApi } from '@/lib/api/callApi';
import type { UploadedPhoto } from '@/lib/api/schema';

/** `part` comes from `PhotoPicker.createUploadPart`. Resolves when the photo has been analysed. */
export function uploadPhoto(part: Blob, signal?: AbortSignal): Promise<UploadedPhoto> {
  const form = new FormData();
  form.append('file', part);
  // The generated type of a binary field is `string`; `bodySerializer` supplies the real body.
  return callApi((api) =>
    api.POST('/photos', { body: { file: '' }, bodySerializer: () => form, signal }),
  );
}
