import type { Dimensions } from '@rqa/domain/images';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailedState } from '@/components/ui/FailedState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { color, radius, space } from '@/constants/theme';
import { useFileOpening } from '@/hooks/files/useFileOpening';
import { usePicture, type ShownFile } from '@/hooks/files/usePicture';
import { fileSizeText } from '@/utils/fileSize';

import { Magnifier, ZOOM_LIMIT } from './Magnifier';

function OriginalButton({ url, sizeBytes }: { url: string; sizeBytes: number }): ReactElement {
  // Not a toast, which would appear behind the viewer.
  const [failure, setFailure] = useState<string | null>(null);
  const { open, opening } = useFileOpening(setFailure);
  const press = (): void => {
    setFailure(null);
    open(url);
  };
  return (
    <>
      {failure && <Notice kind="danger" message={failure} />}
      <Button
        label={`Open original, ${fileSizeText(sizeBytes)}`}
        icon="open-outline"
        variant="outline"
        busy={opening}
        onPress={press}
      />
    </>
  );
}

interface ImageViewerProps {
  file: ShownFile;
  caption?: string;
  onClose: () => void;
}

/** Shows the screen-size preview, and the thumbnail until that has come. */
export function ImageViewer({ file, caption, onClose }: ImageViewerProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const thumb = usePicture(file, 'thumb');
  const view = usePicture(file, 'view');
  const [zoom, setZoom] = useState(1);
  const [shape, setShape] = useState<Dimensions>({ width: 1, height: 1 });
  const uri = view.uri ?? thumb.uri;

  return (
    <Modal
      aria-label={file.name}
      onRequestClose={onClose}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <StatusBar style="light" />
      <View
        style={[
          styles.screen,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" tone="inverse" onPress={onClose} />
          <AppText variant="strong" tone="inverse" heading={1} numberOfLines={2} style={styles.name}>
            {file.name}
          </AppText>
          <IconButton
            icon="remove"
            label="Zoom out"
            tone="inverse"
            disabled={zoom === 1}
            onPress={() => setZoom(Math.max(1, zoom / 2))}
          />
          <IconButton
            icon="add"
            label="Zoom in"
            tone="inverse"
            disabled={zoom === ZOOM_LIMIT}
            onPress={() => setZoom(Math.min(ZOOM_LIMIT, zoom * 2))}
          />
        </View>
        <View style={styles.stage}>
          {uri && (
            <Magnifier shape={shape} zoom={zoom} onZoom={setZoom}>
              <Image
                source={{ uri }}
                accessibilityLabel={file.name}
                contentFit="contain"
                cachePolicy="memory"
                // Zooming needs every pixel. Only the server's previews are sure to be within what Android can draw.
                allowDownscaling={!file.url}
                draggable={false}
                onLoad={({ source }) => setShape(source)}
                style={styles.image}
              />
            </Magnifier>
          )}
          {!uri && view.failure && (
            <Card style={styles.failure}>
              {view.failure.code === 'no_preview' ? (
                <EmptyState
                  icon="image-outline"
                  title="No preview"
                  message={`${view.failure.message}. The original may still open.`}
                />
              ) : (
                <FailedState
                  title="Could not show the image"
                  cause={view.failure.message}
                  onRetry={view.retry}
                />
              )}
            </Card>
          )}
          {!view.uri && !view.failure && (
            <View style={styles.loading}>
              <ActivityIndicator aria-label="Loading" size="large" color={color.inverse} />
            </View>
          )}
        </View>
        <View style={styles.foot}>
          {caption && (
            <AppText variant="cardTitle" tone="inverse" align="center" numberOfLines={3}>
              {caption}
            </AppText>
          )}
          {!view.uri && thumb.uri && view.failure && (
            <Notice
              title="This is only a small copy"
              message={
                view.failure.kind === 'offline'
                  ? 'A sharper one loads once you are online.'
                  : view.failure.message
              }
            />
          )}
          {file.url && <OriginalButton url={file.url} sizeBytes={file.sizeBytes} />}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.bar },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: 6 },
  name: { flex: 1 },
  stage: { flex: 1, justifyContent: 'center' },
  image: { flex: 1, backgroundColor: color.card },
  loading: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: color.bar,
  },
  failure: { margin: space.lg },
  foot: { alignSelf: 'center', gap: space.sm, padding: space.sm, maxWidth: '100%' },
});
