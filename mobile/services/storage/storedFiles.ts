import type { FileFacts } from '@rqa/domain/schemas/files';
import { Directory, File, Paths } from 'expo-file-system';

/** An attachment that waits on this device. */
export interface KeptFile extends FileFacts {
  id: string;
}

// Not the cache, which the system may empty. The path is never saved, since iOS moves it on an update.
const folder = (): Directory => new Directory(Paths.document, 'outbox');

/** Copies the file at `uri`, and gives its size. */
export async function keepFile(id: string, uri: string): Promise<number> {
  folder().create({ idempotent: true });
  const copy = new File(folder(), id);
  await new File(uri).copy(copy);
  return copy.size;
}

/** The file as a form takes it, or null when it has gone. */
export async function keptContent({ id, name, mime }: KeptFile): Promise<Blob | null> {
  const { exists, uri } = new File(folder(), id);
  // React Native's FormData streams a part of this shape from disk.
  return exists ? ({ uri, name, type: mime } as unknown as Blob) : null;
}

export async function dropFile(id: string): Promise<void> {
  const file = new File(folder(), id);
  if (file.exists) file.delete();
}
