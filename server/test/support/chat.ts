import { randomUUID } from 'node:crypto';
import type { Client } from './client.ts';

export const draft = (body: string, fields: object = {}) => ({ body, clientId: randomUUID(), ...fields });

export const say = (client: Client, threadId: string, body: string, fields?: object) =>
  client.post(`/threads/${threadId}/messages`, draft(body, fields));
