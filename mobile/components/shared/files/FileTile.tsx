import { isImage } from '@rqa/domain/images';
import type { StoredFile } from '@rqa/domain/schemas/files';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';

import { FileOpener } from './FileOpener';
import { FileSummary } from './FileSummary';

interface FileTileProps extends StoredFile {
  /** Shown with an image in the viewer. */
  caption?: string;
  onLongPress?: () => void;
}

/** A row with a file's picture, name and size, which opens it. */
export function FileTile({ caption, onLongPress, ...file }: FileTileProps): ReactElement {
  return (
    <FileOpener file={file} caption={caption} onLongPress={onLongPress}>
      <FileSummary {...file} trailing={<Icon name={isImage(file) ? 'expand-outline' : 'open-outline'} />} />
    </FileOpener>
  );
}
