import { isImage } from '@rqa/domain/images';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { color, hues, radius, space } from '@/constants/theme';
import { usePicture, type ShownFile } from '@/hooks/files/usePicture';

/** A smaller square is filled by the picture's middle, and has no room for words. */
const LARGE_FROM = 160;

/** The image in a square, or an icon while there is none. Its size is fixed, so a list never jumps when it loads. */
export function Picture({ file, side }: { file: ShownFile; side: number }): ReactElement {
  const { uri, failure } = usePicture(file, 'thumb');
  const { ink, fill } = hues[isImage(file) ? 'sky' : 'red'];
  const large = side >= LARGE_FROM;
  return (
    <View style={[styles.square, { width: side, height: side, backgroundColor: fill }]}>
      <Icon name={isImage(file) ? 'image-outline' : 'document-text-outline'} size={24} color={ink} />
      {!uri && large && (
        <View style={styles.caption}>
          <AppText variant="label" tone="secondary" numberOfLines={2} style={styles.centred}>
            {file.name}
          </AppText>
          {failure && (
            <AppText variant="meta" tone="secondary" style={styles.centred}>
              {failure.kind === 'offline' ? 'Loads once you are online' : 'No preview'}
            </AppText>
          )}
        </View>
      )}
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={file.url ?? file.id}
          accessibilityLabel=""
          contentFit={large ? 'contain' : 'cover'}
          cachePolicy="memory"
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: color.hairline,
    borderRadius: radius.input,
    overflow: 'hidden',
    // A browser would answer a long press on the image with its own menu.
    pointerEvents: 'none',
  },
  caption: { alignSelf: 'stretch', gap: space.xxs, padding: space.sm },
  centred: { textAlign: 'center' },
  // Opaque, to hide the icon beside the picture and behind a clear one.
  image: { ...StyleSheet.absoluteFill, backgroundColor: color.page },
});
