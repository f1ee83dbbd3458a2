import { DOCUMENT_KIND_LABELS, type DocumentKind } from '@rqa/domain/documents';
import type { QuoteDocument } from '@rqa/domain/schemas/files';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/shared/files/Thumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { RowsCard } from '@/components/ui/RowsCard';
import { color, size, space } from '@/constants/theme';

interface FileChoiceProps {
  documents: readonly QuoteDocument[];
  value: readonly string[];
  onChange: (documentIds: string[]) => void;
}

const CAUTIONS: Partial<Record<DocumentKind, string>> = {
  sales_receipt: 'shows the price',
  id_proof: 'identifies the customer',
};

function detailOf({ kind, state }: QuoteDocument): string {
  return [DOCUMENT_KIND_LABELS[kind], state === 'rejected' && 'rejected', CAUTIONS[kind]]
    .filter(Boolean)
    .join(' · ');
}

/** The store's uploads, each with a tick. Its picture opens the file. */
export function FileChoice({ documents, value, onChange }: FileChoiceProps): ReactElement {
  return (
    <RowsCard empty="The store has uploaded no files.">
      {documents.map((document) => {
        const { id, name, fileUrl } = document;
        const checked = value.includes(id);
        return (
          <View key={id} style={styles.row}>
            <Thumbnail file={{ ...document, url: fileUrl }} side={size.touch} />
            <View style={styles.choice}>
              <IconRow
                role="checkbox"
                aria-checked={checked}
                label={name}
                detail={detailOf(document)}
                onPress={() => onChange(checked ? value.filter((other) => other !== id) : [...value, id])}
                trailing={
                  <Icon
                    name={checked ? 'checkbox' : 'square-outline'}
                    size={22}
                    color={checked ? color.accent : color.inputBorder}
                  />
                }
              />
            </View>
          </View>
        );
      })}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  choice: { flex: 1 },
});
