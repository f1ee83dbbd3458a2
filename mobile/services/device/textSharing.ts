import { Share } from 'react-native';

/** Opens the system's share dialog. Many desktop browsers have none, and no page served over plain HTTP does. */
export async function shareText(message: string): Promise<'shared' | 'dismissed' | 'unavailable'> {
  try {
    // A browser resolves with nothing.
    const result = await Share.share({ message });
    return result?.action === Share.dismissedAction ? 'dismissed' : 'shared';
  } catch (error) {
    return (error as Error).name === 'AbortError' ? 'dismissed' : 'unavailable';
  }
}
