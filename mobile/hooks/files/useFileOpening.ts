import { useMutation } from '@tanstack/react-query';

import { fetchFileLink } from '@/services/api/files';
import { showInBrowser } from '@/services/device/fileBrowser';

/** Opens the upload itself in the browser, which shows any size and can save it. */
export function useFileOpening(onFailure: (cause: string) => void): {
  open: (fileUrl: string) => void;
  opening: boolean;
} {
  const { mutate, isPending } = useMutation({
    mutationFn: (shown: Promise<void>) => shown,
    onError: ({ message }) => onFailure(message),
  });
  // Started here, since a mutation's own function runs after the tap has ended.
  return { open: (fileUrl) => mutate(showInBrowser(() => fetchFileLink(fileUrl))), opening: isPending };
}
