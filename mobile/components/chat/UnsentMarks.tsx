import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/theme';
import { chatName } from '@/hooks/chat/useChatAlerts';
import { useOpenChat } from '@/hooks/chat/useOpenChat';
import { useFailedThreadIds } from '@/hooks/chat/useOutbox';
import { useThreadFacts } from '@/hooks/chat/useThread';

type ThreadIds = readonly (string | null)[];

/** For a row: shows while a message in one of these chats has failed. */
export function UnsentPill({ threadIds }: { threadIds: ThreadIds }): ReactElement | null {
  const failed = useFailedThreadIds().some((id) => threadIds.includes(id));
  return failed ? <Pill label="Message not sent" hue="red" icon="alert-circle" /> : null;
}

/** A notice for each chat that holds a failed message: of those given, or of all. */
export function UnsentNotices({ threadIds }: { threadIds?: ThreadIds }): ReactElement | null {
  const failed = useFailedThreadIds().filter((id) => threadIds?.includes(id) ?? true);
  if (failed.length === 0) return null;
  return (
    <View style={[styles.notices, !threadIds && styles.aboveList]}>
      {failed.map((id) => (
        <UnsentNotice key={id} threadId={id} />
      ))}
    </View>
  );
}

function UnsentNotice({ threadId }: { threadId: string }): ReactElement {
  const openChat = useOpenChat();
  const thread = useThreadFacts(threadId);
  return (
    <Notice
      kind="danger"
      title="Message not sent"
      message={thread && chatName(thread)}
      action={{ label: 'Open chat', onPress: () => openChat({ id: threadId }) }}
    />
  );
}

const styles = StyleSheet.create({ notices: { gap: space.sm }, aboveList: { paddingTop: space.gutter } });
