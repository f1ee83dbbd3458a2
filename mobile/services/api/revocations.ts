import AsyncStorage from '@react-native-async-storage/async-storage';

import { readSecret, writeSecret } from '@/services/storage/secrets';
import { serverAddress } from '@/services/storage/serverAddress';
import { newId } from '@/utils/ids';

import { revokeSignIn } from './auth';

// Sign-outs that the server has not heard of. Each is an entry that names its server, and a secret with its token.
const ENTRY_PREFIX = 'rqa/revocations/';
const secretOf = (entry: string): string => entry.replaceAll('/', '.');

export async function queueRevocation(refreshToken: string): Promise<void> {
  const entry = ENTRY_PREFIX + newId();
  await writeSecret(secretOf(entry), refreshToken);
  await AsyncStorage.setItem(entry, serverAddress());
}

async function send(entry: string): Promise<void> {
  // A token goes only to the server that issued it.
  if ((await AsyncStorage.getItem(entry)) !== serverAddress()) return;
  const refreshToken = await readSecret(secretOf(entry));
  if (refreshToken) await revokeSignIn(refreshToken);
  await writeSecret(secretOf(entry), null);
  await AsyncStorage.removeItem(entry);
}

/** One that fails stays for the next call. */
export async function sendRevocations(): Promise<void> {
  const entries = await AsyncStorage.getAllKeys().catch(() => []);
  await Promise.allSettled(entries.filter((entry) => entry.startsWith(ENTRY_PREFIX)).map(send));
}
