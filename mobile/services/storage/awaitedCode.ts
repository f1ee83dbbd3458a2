import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MailDelivery } from '@rqa/domain/schemas/auth';

const ENTRY = 'rqa/awaited-code';
const CODE_LIFETIME_MS = 10 * 60_000;

export interface AwaitedCode {
  email: string;
  delivery?: MailDelivery;
}

/** Stored because a phone may close the app while its owner is reading her mail. */
export function saveAwaitedCode(code: AwaitedCode): Promise<void> {
  return AsyncStorage.setItem(ENTRY, JSON.stringify({ code, endsAt: Date.now() + CODE_LIFETIME_MS }));
}

export async function readAwaitedCode(): Promise<AwaitedCode | null> {
  const { code, endsAt } = JSON.parse((await AsyncStorage.getItem(ENTRY)) ?? '{}');
  return endsAt > Date.now() ? code : null;
}

export function forgetAwaitedCode(): Promise<void> {
  return AsyncStorage.removeItem(ENTRY);
}
