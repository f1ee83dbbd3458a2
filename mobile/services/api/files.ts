import type { SignedLink, StoredFile } from '@rqa/domain/schemas/files';

import { UPLOAD_STALL_MS } from '@/config/network';
import { serverAddress } from '@/services/storage/serverAddress';

import { apiGet, callApi } from './client';

/** A full address at which the file opens with no token, for a few minutes. */
export async function fetchFileLink(fileUrl: string): Promise<string> {
  return serverAddress() + (await apiGet<SignedLink>(`${fileUrl}/link`)).url;
}

/** A slow upload may take as long as it needs; one that stops moving fails as a lost connection. */
export function postFile(content: Blob, onProgress: (percent: number) => void): Promise<StoredFile> {
  const data = new FormData();
  data.append('file', content);

  const stalled = new AbortController();
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => stalled.abort(), UPLOAD_STALL_MS);
  let watchdog = watch();
  return callApi<StoredFile>({
    method: 'POST',
    url: '/files',
    data,
    // Left unset, axios on Android labels the form as URL-encoded. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal: stalled.signal,
    onUploadProgress({ progress = 0 }) {
      clearTimeout(watchdog);
      watchdog = watch();
      onProgress(Math.floor(progress * 100));
    },
  }).finally(() => clearTimeout(watchdog));
}
