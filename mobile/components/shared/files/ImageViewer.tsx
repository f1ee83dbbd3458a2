import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FailedState } from '@/components/ui/FailedState';
import { IconButton } from '@/components/ui/IconButton';
import { color, space } from '@/constants/theme';
import { useFileLink } from '@/hooks/files/useFiles';

import { Magnifier, ZOOM_LIMIT } from './Magnifier';

interface ImageViewerProps {
  url: string;
  name: string;
  onClose: () => void;
}

export function ImageViewer({ url, name, onClose }: ImageViewerProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { data: uri, error, isFetching, refetch } = useFileLink(url);
  const [zoom, setZoom] = useState(1);
  const [loaded, setLoaded] = useState(false);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const failed = uri === undefined ? error !== null : uri === brokenUri;

  return (
    <Modal
      aria-label={name}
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
            {name}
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
          {failed ? (
            <Card style={styles.failure}>
              <FailedState
                title="Could not show the image"
                cause={error?.message ?? 'Check your connection and try again.'}
                retrying={isFetching}
                onRetry={() => void refetch()}
              />
            </Card>
          ) : (
            <>
              {!loaded && (
                <ActivityIndicator
                  aria-label="Loading"
                  size="large"
                  color={color.inverse}
                  style={StyleSheet.absoluteFill}
                />
              )}
              <Magnifier zoom={zoom} onZoom={setZoom}>
                {uri && (
                  <Image
                    source={{ uri, cacheKey: url }}
                    accessibilityLabel={name}
                    contentFit="contain"
                    cachePolicy="memory"
                    allowDownscaling={false}
                    draggable={false}
                    onLoad={() => setLoaded(true)}
                    onError={() => setBrokenUri(uri)}
                    style={StyleSheet.absoluteFill}
                  />
                )}
              </Magnifier>
            </>
          )}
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
  failure: { margin: space.lg },
});
