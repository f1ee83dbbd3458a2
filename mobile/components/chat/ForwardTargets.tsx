import type { Deal } from '@rqa/domain/schemas/chat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconRow } from '@/components/ui/IconRow';
import { isReplacedUnit } from '@/hooks/chat/useThread';

import { AUDIENCE_LOOKS } from './audienceLooks';

interface ForwardTargetsProps {
  deal: Deal;
  fromThreadId: string;
  onChoose: (threadId: string) => void;
}

/** The deal's other chats, the newest first. */
export function ForwardTargets({ deal, fromThreadId, onChoose }: ForwardTargetsProps): ReactElement {
  const others = deal.threads.filter(({ id }) => id !== fromThreadId).reverse();
  return (
    <>
      <AppText tone="muted">It goes into that chat’s message box, for you to read before sending.</AppText>
      <View>
        {others.map((thread) => {
          const { id, audience, subjectType, partyName, ref } = thread;
          const role = isReplacedUnit(thread, deal) ? 'Earlier unit' : audience === 'unit' ? 'Unit' : 'Store';
          return (
            <IconRow
              key={id}
              {...AUDIENCE_LOOKS[audience]}
              label={partyName}
              detail={`${role} chat of ${subjectType} ${ref}`}
              onPress={() => onChoose(id)}
            />
          );
        })}
      </View>
    </>
  );
}
