import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError, hasStatus } from '@/lib/api/errors';
import type { UploadedPhoto } from '@/lib/api/schema';
import type { PickedPhoto } from '@/lib/services/Services';
import { useServices } from '@/lib/services/ServicesContext';
import { refreshMe } from '@/modules/auth/data/me.queries';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { uploadPhoto } from './uploadPhoto';

interface PhotoUpload {
  isUploading: boolean;
  /** Why this photo cannot become a lesson, in the learner's words. */
  refusal: string | null;
  /** A failure that a retry with the same photo may overcome. */
  error: Error | null;
  startUpload: (onUploaded: (photo: UploadedPhoto) => void) => void;
  cancelUpload: () => void;
}

export function usePhotoUpload(photo: PickedPhoto): PhotoUpload {
  const { photoPicker } = useServices();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  // Compression runs while the learner looks at the preview; nothing is sent before `startUpload`.
  const [partPromise] = useState(() => photoPicker.createUploadPart(photo).catch(() => null));

  const upload = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      const part = await partPromise;
      if (!part)
        throw new ApiError(422, 'photo_unreadable', "That file isn't a photo we can open.");
      return uploadPhoto(part, signal);
    },
  });

  function startUpload(onUploaded: (photo: UploadedPhoto) => void): void {
    abortController.current = new AbortController();
    upload.mutate(abortController.current.signal, {
      onSuccess: onUploaded,
      onError(error) {
        if (!hasStatus(error, 402)) return;
        upload.reset();
        void refreshMe();
        openPaywall('lesson');
      },
    });
  }

  function cancelUpload(): void {
    upload.reset();
    abortController.current?.abort();
  }

  const refusal = hasStatus(upload.error, 413, 422) ? upload.error.message : null;
  return {
    isUploading: upload.isPending || upload.isSuccess,
    refusal,
    error: refusal === null ? upload.error : null,
    startUpload,
    cancelUpload,
  };
}
