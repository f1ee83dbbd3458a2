import type { PreviewSize } from '@rqa/domain/images';
import type { SignedLink, StoredFile } from '@rqa/domain/schemas/files';
import type { AxiosRequestConfig } from 'axios';

import { TRANSFER_STALL_MS } from '@/config/network';
import { serverAddress } from '@/services/storage/serverAddress';

import { apiGet, callApi } from './client';
import type { ListParams } from './paging';

/** A full address at which the file opens with no token, for a few minutes. */
export async function fetchFileLink(fileUrl: string): Promise<string> {
  return serverAddress() + (await apiGet<SignedLink>(`${fileUrl}/link`)).url;
}

/** A transfer may take as long as it needs; one that stops moving fails as a lost connection. */
function transfer<Answer>(request: AxiosRequestConfig, signal?: AbortSignal): Promise<Answer> {
  const stop = new AbortController();
  const abort = (): void => stop.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  let watchdog = setTimeout(abort, TRANSFER_STALL_MS);
  const moved = (): void => {
    clearTimeout(watchdog);
    watchdog = setTimeout(abort, TRANSFER_STALL_MS);
  };
  return callApi<Answer>({
    ...request,
    timeout: 0,
    signal: stop.signal,
    onDownloadProgress: moved,
    onUploadProgress(event) {
      moved();
      request.onUploadProgress?.(event);
    },
  }).finally(() => clearTimeout(watchdog));
}

function fetchBytes(url: string, params: object, signal?: AbortSignal): Promise<ArrayBuffer> {
  return transfer(
    {
      url,
      params,
      responseType: 'arraybuffer',
      // A refusal arrives as bytes too.
      transformResponse: (bytes: ArrayBuffer, headers) =>
        String(headers['content-type']).includes('json')
          ? JSON.parse(new TextDecoder().decode(bytes))
          : bytes,
    },
    signal,
  );
}

/** The bytes of a WebP. An image that has no preview is refused with the code `no_preview`. */
export function fetchPreview(fileUrl: string, size: PreviewSize, signal: AbortSignal): Promise<ArrayBuffer> {
  return fetchBytes(fileUrl, { size }, signal);
}

/** The bytes of an .xlsx file. */
export function fetchListExport(list: 'quotations' | 'orders', params: ListParams): Promise<ArrayBuffer> {
  return fetchBytes(`/${list}/export`, params);
}

export function postFile(
  content: Blob,
  onProgress: (percent: number) => void,
  signal?: AbortSignal,
): Promise<StoredFile> {
  const data = new FormData();
  data.append('file', content);
  return transfer(
    {
      method: 'POST',
      url: '/files',
      data,
      // Left unset, axios on Android labels the form as URL-encoded. The platform adds the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress = 0 }) => onProgress(Math.floor(progress * 100)),
    },
    signal,
  );
}
