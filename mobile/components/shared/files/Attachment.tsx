import { isImage } from '@rqa/domain/images';
import type { ReactElement } from 'react';

import type { ShownFile } from '@/hooks/files/usePicture';

import { FileSummary } from './FileSummary';
import { FileTile } from './FileTile';
import { Picture } from './Picture';
import { Thumbnail } from './Thumbnail';

const SIDE = 232;

interface AttachmentProps {
  file: ShownFile;
  /** Without it, as while selecting messages, the attachment is not a control. */
  onLongPress?: () => void;
}

/** A message's file: an image as the picture itself, anything else as a row. */
export function Attachment({ file, onLongPress }: AttachmentProps): ReactElement {
  if (isImage(file)) {
    return onLongPress ? (
      <Thumbnail file={file} side={SIDE} onLongPress={onLongPress} />
    ) : (
      <Picture file={file} side={SIDE} />
    );
  }
  return onLongPress && file.url ? (
    <FileTile {...file} url={file.url} onLongPress={onLongPress} />
  ) : (
    <FileSummary {...file} />
  );
}
