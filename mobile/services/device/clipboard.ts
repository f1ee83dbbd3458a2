import { setStringAsync } from 'expo-clipboard';

/** Whether the clipboard took the text. */
export function writeClipboard(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
