import type { FileFacts } from '@rqa/domain/schemas/files';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { color, hues, radius, space } from '@/constants/theme';
import { fileSizeText } from '@/utils/fileSize';

export function isImage({ mime }: Pick<FileFacts, 'mime'>): boolean {
  return mime.startsWith('image/');
}

interface FileSummaryProps extends FileFacts {
  /** Drawn over the icon. */
  thumbnail?: ReactNode;
  trailing?: ReactNode;
}

export function FileSummary({ name, mime, sizeBytes, thumbnail, trailing }: FileSummaryProps): ReactElement {
  const image = isImage({ mime });
  const { ink, fill } = hues[image ? 'sky' : 'red'];
  const kind = image ? 'Image' : mime === 'application/pdf' ? 'PDF' : 'File';
  return (
    <View style={styles.tile}>
      <View style={[styles.preview, { backgroundColor: fill }]}>
        <Icon name={image ? 'image-outline' : 'document-text-outline'} size={24} color={ink} />
        {thumbnail}
      </View>
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="meta" tone="muted">
          {kind} · {fileSizeText(sizeBytes)}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    padding: 6,
    paddingRight: space.sm,
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.rule,
    borderRadius: radius.button,
  },
  preview: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    overflow: 'hidden',
  },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
});
