import type { StoredFile } from '@rqa/domain/schemas/files';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { color } from '@/constants/theme';
import { useFileLink, usePdfOpening } from '@/hooks/files/useFiles';

import { FileSummary, isImage } from './FileSummary';
import { ImageViewer } from './ImageViewer';

interface FileTileProps extends StoredFile {
  onLongPress?: () => void;
}

/** A file on the server. A tap opens an image full screen, and a PDF in the browser. */
export function FileTile(props: FileTileProps): ReactElement {
  return isImage(props) ? <ImageTile key={props.url} {...props} /> : <PdfTile key={props.url} {...props} />;
}

function ImageTile({ url, onLongPress, ...facts }: FileTileProps): ReactElement {
  const [viewing, setViewing] = useState(false);
  const { data: uri } = useFileLink(url);
  const thumbnail = uri && (
    <Image
      source={{ uri, cacheKey: url }}
      accessibilityLabel=""
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <>
      <Touchable aria-label={`Open ${facts.name}`} onPress={() => setViewing(true)} onLongPress={onLongPress}>
        <FileSummary {...facts} thumbnail={thumbnail} trailing={<Icon name="expand-outline" />} />
      </Touchable>
      {viewing && <ImageViewer url={url} name={facts.name} onClose={() => setViewing(false)} />}
    </>
  );
}

function PdfTile({ url, onLongPress, ...facts }: FileTileProps): ReactElement {
  const { open, opening } = usePdfOpening(url);
  const trailing = opening ? (
    <ActivityIndicator aria-hidden color={color.accent} />
  ) : (
    <Icon name="open-outline" />
  );
  return (
    <Touchable
      aria-label={`Open ${facts.name}`}
      aria-busy={opening}
      disabled={opening}
      onPress={open}
      onLongPress={onLongPress}
    >
      <FileSummary {...facts} trailing={trailing} />
    </Touchable>
  );
}
