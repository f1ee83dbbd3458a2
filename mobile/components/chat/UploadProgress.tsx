import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useUploadPercent } from '@/hooks/chat/useOutbox';

export function UploadProgress({ clientId }: { clientId: string }): ReactElement | null {
  const percent = useUploadPercent(clientId);
  return percent === undefined ? null : <ProgressBar label="Uploading" percent={percent} />;
}
