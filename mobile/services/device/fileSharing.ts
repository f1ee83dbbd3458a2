import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The receiving app may read a file after the share sheet has closed, so files stay until sign-out.
const folder = (): Directory => new Directory(Paths.cache, 'shared');

/** Offers a file to the phone's share sheet. A string is its content in base64. */
export async function shareFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer | string,
): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  if (typeof content === 'string') file.write(content, { encoding: 'base64' });
  else file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function eraseSharedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
