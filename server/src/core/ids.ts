import { createHash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids rise with time, which keeps new rows together in an index. */
export const newId = (): string => v7();

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('base64url');
