import { printToFileAsync } from 'expo-print';

import { shareFile } from './fileSharing';

// In points. iOS ignores the page's own @page rule.
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

/** Makes a PDF of the page and offers it to the phone's share sheet. */
export async function shareAsPdf(html: string, name: string): Promise<void> {
  // As base64, because expo-print's own file lies outside the folders that Expo Go may read on Android.
  const { base64 } = await printToFileAsync({ html, ...A4, base64: true });
  if (!base64) throw new Error('The PDF could not be made.');
  await shareFile(`${name}.pdf`, 'application/pdf', base64);
}
