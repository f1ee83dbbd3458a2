import { useNavigation } from '@react-navigation/native';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SideBySide } from '@/components/ui/SideBySide';
import { space } from '@/constants/theme';
import { useChatAhead } from '@/hooks/chat/useThread';

/** The foot of a quotation: Chat, then the buttons given. */
export function ActionRow({
  quotation,
  children,
}: {
  quotation: QuotationDetail;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  useChatAhead(quotation.threadId, quotation.unreadCount > 0);
  return (
    <View style={styles.row}>
      <IconButton
        icon="chatbubbles-outline"
        label="Chat"
        variant="square"
        tone="accent"
        count={quotation.unreadCount}
        onPress={() => navigation.navigate('Chat', { id: quotation.threadId })}
      />
      <View style={styles.buttons}>
        <SideBySide>{children}</SideBySide>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  buttons: { flex: 1 },
});
