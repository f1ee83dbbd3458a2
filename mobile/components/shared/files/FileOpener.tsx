import { isImage } from '@rqa/domain/images';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { color } from '@/constants/theme';
import { useFileOpening } from '@/hooks/files/useFileOpening';
import type { ShownFile } from '@/hooks/files/usePicture';
import { showToast } from '@/services/device/toasts';

import { ImageViewer } from './ImageViewer';

interface FileOpenerProps {
  file: ShownFile;
  caption?: string;
  onLongPress?: () => void;
  children: ReactNode;
}

/** A tap opens an image full screen, and a PDF in the browser. */
export function FileOpener({ file, caption, onLongPress, children }: FileOpenerProps): ReactElement {
  // The file itself, since a list may give this row to another one while the viewer is open.
  const [viewed, setViewed] = useState<ShownFile | null>(null);
  const { open, opening } = useFileOpening((detail) =>
    showToast('error', 'Could not open the file', { detail }),
  );
  return (
    <>
      <Touchable
        aria-label={`Open ${file.name}`}
        aria-busy={opening}
        disabled={opening}
        onPress={() => (file.url && !isImage(file) ? open(file.url) : setViewed(file))}
        onLongPress={onLongPress}
      >
        {children}
        {opening && <ActivityIndicator aria-hidden color={color.accent} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {viewed && <ImageViewer file={viewed} caption={caption} onClose={() => setViewed(null)} />}
    </>
  );
}
