import type { OverlayUpload } from '@furrow/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { uploadImage } from '../api/overlayApi';

interface ImageUpload {
  upload: UseMutationResult<OverlayUpload, Error, File>;
  sentFraction: number;
  cancelUpload: () => void;
}

export function useImageUpload(): ImageUpload {
  const controllerRef = useRef<AbortController | null>(null);
  const [sentFraction, setSentFraction] = useState(0);
  const upload = useMutation({
    mutationFn(file: File) {
      controllerRef.current = new AbortController();
      setSentFraction(0);
      return uploadImage(file, {
        signal: controllerRef.current.signal,
        onUploadProgress: ({ progress = 0 }) => setSentFraction(progress),
      });
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelUpload(): void {
    controllerRef.current?.abort();
    upload.reset();
  }

  return { upload, sentFraction, cancelUpload };
}
