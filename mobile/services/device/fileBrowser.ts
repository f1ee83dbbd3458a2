import { openBrowserAsync } from 'expo-web-browser';

import { color } from '@/constants/theme';

export async function showInBrowser(fetchLink: () => Promise<string>): Promise<void> {
  await openBrowserAsync(await fetchLink(), { controlsColor: color.accent });
}
