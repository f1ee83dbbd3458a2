import { isImage } from '@rqa/domain/images';
import { webLinksIn } from '@rqa/domain/message-pieces';
import { AUTHOR_ROLE_LABELS, type AuthorRole } from '@rqa/domain/roles';
import { matchRanges } from '@rqa/domain/search';
import { WORDING } from '@rqa/domain/wording';
import { useState, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet, View, type HostInstance, type ViewProps } from 'react-native';

import { Attachment } from '@/components/shared/files/Attachment';
import { AppText } from '@/components/ui/AppText';
import { color, hues, radius, space, type Hue } from '@/constants/theme';
import { copyText } from '@/hooks/chat/useCopying';
import { timeText } from '@/utils/instants';

import type { ChatEntry } from './chatRows';
import { MessageText, openWebLink } from './MessageText';
import { Refusal } from './Refusal';
import { UploadProgress } from './UploadProgress';
import { Withdrawal } from './Withdrawal';

const ROLE_HUES: Record<AuthorRole, Hue> = { admin: 'green', store: 'sky', unit: 'violet' };

export interface BubbleProps {
  entry: ChatEntry;
  own: boolean;
  /** Whether it is near the screen, so that its picture should load. */
  near: boolean;
  /** The text searched for, to highlight. */
  search: string | undefined;
  /** Given to the hit that the search is at, for a view that ends on the line of its first match. */
  markRef: RefObject<HostInstance | null> | undefined;
  /** Without it, as while selecting, the bubble has no controls of its own. */
  onMenu?: () => void;
}

function screenReaderActions({ body }: ChatEntry, onMenu: () => void): ViewProps {
  const links = [...new Set(webLinksIn(body).map(({ url }) => url))];
  return {
    accessible: true,
    accessibilityActions: [
      { name: 'copy', label: 'Copy' },
      { name: 'more', label: 'More ways to copy' },
      ...links.map((url) => ({ name: url, label: `Open ${url}` })),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'copy') void copyText(body);
      else if (links.includes(actionName)) openWebLink(actionName);
      else onMenu();
    },
  };
}

export function Bubble({ entry, own, near, search, markRef, onMenu }: BubbleProps): ReactElement {
  const { clientId, authorName, authorRole, body, attachment, attachmentUrl, refusal, seq } = entry;
  const { ink, fill } = hues[ROLE_HUES[authorRole]];
  const when = seq !== null ? timeText(entry.createdAt) : refusal ? 'Not sent' : WORDING.sending;
  const [wasNear, setWasNear] = useState(near);
  if (near && !wasNear) setWasNear(true);
  return (
    <View
      testID="bubble"
      style={[
        styles.bubble,
        own ? styles.own : styles.other,
        refusal ? styles.refused : markRef && styles.found,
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
        {body !== attachment?.name && (
          <View>
            <MessageText testID="message-body" text={body} search={search} onLinkHeld={onMenu} />
            {markRef && (
              // A phone cannot measure a span of text, so a hidden copy of what leads up to the match is measured.
              <View ref={markRef as RefObject<View>} collapsable={false} aria-hidden style={styles.mark}>
                <AppText>{body.slice(0, (matchRanges(body, search ?? '')[0]?.start ?? -1) + 1)}</AppText>
              </View>
            )}
          </View>
        )}
      </View>
      {attachment && (
        <Attachment
          file={{ ...attachment, url: wasNear || !isImage(attachment) ? attachmentUrl : null }}
          onLongPress={onMenu}
        />
      )}
      {attachment && seq === null && <UploadProgress clientId={clientId} />}
      {seq === null &&
        onMenu &&
        (refusal ? (
          <Refusal clientId={clientId} body={body} cause={refusal} />
        ) : (
          <Withdrawal clientId={clientId} />
        ))}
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
  mark: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  words: { gap: 3 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: space.xxs },
  role: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.input, overflow: 'hidden' },
  when: { marginLeft: 'auto', paddingLeft: space.xs },
});
