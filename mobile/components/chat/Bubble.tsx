import { AUTHOR_ROLE_LABELS, type AuthorRole } from '@rqa/domain/roles';
import { WORDING } from '@rqa/domain/wording';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Attachment } from '@/components/shared/files/Attachment';
import { AppText } from '@/components/ui/AppText';
import { color, hues, radius, space, type Hue } from '@/constants/theme';
import { copyText } from '@/hooks/chat/useCopying';
import { timeText } from '@/utils/instants';

import type { ChatEntry } from './chatRows';
import { Refusal } from './Refusal';
import { UploadProgress } from './UploadProgress';

const ROLE_HUES: Record<AuthorRole, Hue> = { admin: 'green', store: 'sky', unit: 'violet' };

interface BubbleProps {
  entry: ChatEntry;
  own: boolean;
  found: boolean;
  /** Without it, as while selecting, the bubble has no controls of its own. */
  onMenu?: () => void;
}

function screenReaderActions({ body }: ChatEntry, onMenu: () => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [
      { name: 'copy', label: 'Copy' },
      { name: 'more', label: 'More ways to copy' },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'copy' ? void copyText(body) : onMenu(),
  };
}

export function Bubble({ entry, own, found, onMenu }: BubbleProps): ReactElement {
  const { clientId, authorName, authorRole, body, attachment, attachmentUrl, refusal, seq } = entry;
  const { ink, fill } = hues[ROLE_HUES[authorRole]];
  const when = seq !== null ? timeText(entry.createdAt) : refusal ? 'Not sent' : WORDING.sending;
  return (
    <View
      testID="bubble"
      style={[
        styles.bubble,
        own ? styles.own : styles.other,
        refusal ? styles.refused : found && styles.found,
      ]}
    >
      <View style={styles.words} {...(onMenu && Platform.OS !== 'web' && screenReaderActions(entry, onMenu))}>
        <View style={styles.byline}>
          <AppText variant="label" tone="secondary">
            {authorName}
          </AppText>
          <AppText variant="pill" style={[styles.role, { color: ink, backgroundColor: fill }]}>
            {AUTHOR_ROLE_LABELS[authorRole]}
          </AppText>
          <AppText variant="meta" tone={refusal ? 'reject' : 'muted'} figures style={styles.when}>
            {when}
          </AppText>
        </View>
        {body !== attachment?.name && <AppText testID="message-body">{body}</AppText>}
      </View>
      {attachment && <Attachment file={{ ...attachment, url: attachmentUrl }} onLongPress={onMenu} />}
      {attachment && seq === null && <UploadProgress clientId={clientId} />}
      {refusal && onMenu ? <Refusal key={clientId} clientId={clientId} body={body} cause={refusal} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  own: {
    backgroundColor: color.accentTint,
    borderColor: color.inverseMuted,
    borderBottomRightRadius: space.xs,
  },
  other: { backgroundColor: color.card, borderColor: color.hairline, borderBottomLeftRadius: space.xs },
  found: { borderColor: color.revise, boxShadow: `0 0 0 1px ${color.revise}` },
  refused: { backgroundColor: color.card, borderColor: color.reject },
  words: { gap: 3 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: space.xxs },
  role: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.input, overflow: 'hidden' },
  when: { marginLeft: 'auto', paddingLeft: space.xs },
});
