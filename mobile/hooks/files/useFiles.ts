import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINUTE_MS } from '@/config/queryClient';
import { fetchFileLink } from '@/services/api/files';
import { showPdf } from '@/services/device/pdfViewer';
import { showToast } from '@/services/device/toasts';

import { cacheKeys } from '@/hooks/cache/cacheKeys';

/** Safely under the life of a signed link. */
const LINK_REUSE_MS = 3 * MINUTE_MS;

export function useFileLink(fileUrl: string): UseQueryResult<string> {
  return useQuery({
    queryKey: cacheKeys.files.link(fileUrl),
    queryFn: () => fetchFileLink(fileUrl),
    // Static, so that a reconnect does not change the address and download every picture again.
    staleTime: ({ state }) => (Date.now() - state.dataUpdatedAt < LINK_REUSE_MS ? 'static' : 0),
    gcTime: LINK_REUSE_MS,
    meta: { transient: true },
  });
}

export function usePdfOpening(fileUrl: string): { open: () => void; opening: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: (shown: Promise<void>) => shown,
    onError: ({ message }) => showToast('error', 'Could not open the file', { detail: message }),
  });
  // Started here, since a mutation's own function runs after the tap has ended.
  return { open: () => mutate(showPdf(() => fetchFileLink(fileUrl))), opening: isPending };
}
