import { useState } from 'react';

import { useServices } from '@/lib/services';

interface MediaSource {
  /** Null when the file is missing or has failed to load. */
  source: number | null;
  reportError: () => void;
}

export function useMediaSource(mediaPath: string): MediaSource {
  const { findMediaSource } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return {
    source: failedPath === mediaPath ? null : findMediaSource(mediaPath),
    reportError: () => setFailedPath(mediaPath),
  };
}
