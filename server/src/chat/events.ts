import { outgoingMessage, threadTarget } from '@rqa/domain/schemas/chat';
import { ROOMS } from '../realtime/hub.ts';
import { socketEvent, type SocketEvent } from '../realtime/sockets.ts';
import { sendMessage } from './send-message.ts';
import { visibleThread } from './threads.ts';

export const chatEvents: SocketEvent[] = [
  socketEvent('thread:join', threadTarget, async (call, { threadId }, socket) => {
    await visibleThread(call, threadId);
    await socket.join(ROOMS.thread(threadId));
    // Read after joining, so that every message is either at or below this number or delivered.
    const { lastSeq } = await visibleThread(call, threadId);
    return { threadId, lastSeq };
  }),

  socketEvent('thread:leave', threadTarget, async (_call, { threadId }, socket) => {
    await socket.leave(ROOMS.thread(threadId));
    return { threadId };
  }),

  socketEvent('message:send', outgoingMessage, sendMessage),
];
