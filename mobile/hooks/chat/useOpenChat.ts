import { NavigationContainerRefContext, StackActions, useNavigation } from '@react-navigation/native';
import { use } from 'react';

import type { StackParams } from '@/navigation/routes';

/** Gives a test of whether a chat is the screen in front. */
export function useIsChatOpen(): (threadId: string) => boolean {
  const root = use(NavigationContainerRefContext);
  return (threadId) => {
    const route = root?.getCurrentRoute();
    return route?.name === 'Chat' && (route.params as StackParams['Chat']).id === threadId;
  };
}

/** Pushes the chat, since navigating from one chat to another would replace the first. */
export function useOpenChat(): (params: StackParams['Chat']) => void {
  const navigation = useNavigation();
  const isChatOpen = useIsChatOpen();
  return (params) => {
    if (!isChatOpen(params.id)) navigation.dispatch(StackActions.push('Chat', params));
  };
}
