import 'react-native-get-random-values';

import { v4 } from 'uuid';

/** A random UUID, for an idempotency key, a message's `clientId` or a new line's key. */
export function newId(): string {
  return v4();
}
