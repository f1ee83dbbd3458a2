import { isImage } from '@rqa/domain/images';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { color, radius, space } from '@/constants/theme';
import type { ShownFile } from '@/hooks/files/usePicture';
import { fileSizeText } from '@/utils/fileSize';

import { Picture } from './Picture';

interface FileSummaryProps extends ShownFile {
  /** Takes the place of the small picture. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function FileSummary({ leading, trailing, ...file }: FileSummaryProps): ReactElement {
  const kind = isImage(file) ? 'Image' : file.mime === 'application/pdf' ? 'PDF' : 'File';
  return (
    <View style={styles.tile}>
      {leading || <Picture file={file} side={52} />}
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={3}>
          {file.name}
        </AppText>
        <AppText variant="meta" tone="muted">
          {kind} · {fileSizeText(file.sizeBytes)}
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
  words: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
});
