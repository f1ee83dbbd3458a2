import type { ReactElement } from 'react';

import type { ShownFile } from '@/hooks/files/usePicture';

import { FileOpener } from './FileOpener';
import { Picture } from './Picture';

interface ThumbnailProps {
  file: ShownFile;
  side: number;
  onLongPress?: () => void;
}

/** A square picture, or a PDF's icon, which opens the file. */
export function Thumbnail({ file, side, onLongPress }: ThumbnailProps): ReactElement {
  return (
    <FileOpener file={file} onLongPress={onLongPress}>
      <Picture file={file} side={side} />
    </FileOpener>
  );
}
