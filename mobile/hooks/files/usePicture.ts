import { isImage, type PreviewSize } from '@rqa/domain/images';
import type { FileFacts } from '@rqa/domain/schemas/files';
import { useQuery } from '@tanstack/react-query';

import { backoffMs } from '@/config/network';
import { MINUTE_MS } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { useInView } from '@/hooks/device/useInView';
import { offlineFailure, type ApiFailure } from '@/services/api/failure';
import { fetchPreview } from '@/services/api/files';
import { isServerReachable } from '@/services/realtime/connectivity';
import { cachePicture, readCachedPicture } from '@/services/storage/pictureCache';
import { localFileUri } from '@/services/storage/storedFiles';

import { queueDownload } from './downloadQueue';

/** A file on the server has a `url`. One that waits on this device has only the `id` of its `LocalFile`. */
export interface ShownFile extends FileFacts {
  url?: string | null;
  id?: string;
}

async function loadPreview(url: string, size: PreviewSize, signal: AbortSignal): Promise<string> {
  const key = `${url.split('/').at(-1)}.${size}.webp`;
  const cached = await readCachedPicture(key);
  if (cached) return cached;
  if (!isServerReachable()) throw offlineFailure();
  const bytes = await queueDownload(() => fetchPreview(url, size, signal));
  // Signing out aborts every query, and nothing may be stored after it.
  if (signal.aborted) throw offlineFailure();
  return cachePicture(key, bytes);
}

export interface PictureState {
  uri: string | undefined;
  failure: ApiFailure | null;
  retry(): void;
}

/** Downloads once for each sign-in, and only while its screen is in front. Idle unless the file is an image. */
export function usePicture({ url, id = '', mime }: ShownFile, size: PreviewSize): PictureState {
  const { data, error, failureReason, refetch } = useQuery({
    queryKey: cacheKeys.files.picture(url ?? id, size),
    queryFn: ({ signal }) => (url ? loadPreview(url, size, signal) : localFileUri({ id, mime })),
    enabled: isImage({ mime }) && Boolean(url ?? id),
    subscribed: useInView(),
    staleTime: 'static',
    gcTime: MINUTE_MS,
    retry: (_, failure) => failure.kind === 'offline',
    retryDelay: backoffMs,
    meta: { transient: true },
  });
  return { uri: data, failure: error ?? failureReason, retry: () => void refetch() };
}
