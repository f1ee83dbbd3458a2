import type { FileFacts } from '@rqa/domain/schemas/files';
import { Directory, File, Paths } from 'expo-file-system';

/** An attachment stored on this device until it is sent. */
export interface LocalFile extends FileFacts {
  id: string;
}

// Not the cache, which the system may empty. The path is never saved, since iOS moves it on an update.
const folder = (): Directory => new Directory(Paths.document, 'outbox');

/** Copies the file at `uri`, and gives its size. */
export async function saveLocalFile(id: string, uri: string): Promise<number> {
  folder().create({ idempotent: true });
  const copy = new File(folder(), id);
  await new File(uri).copy(copy);
  return copy.size;
}

/** The file as a FormData part, or null if it no longer exists. */
export async function readLocalFile({ id, name, mime }: LocalFile): Promise<Blob | null> {
  const { exists, uri } = new File(folder(), id);
  // React Native's FormData streams a part of this shape from disk.
  return exists ? ({ uri, name, type: mime } as unknown as Blob) : null;
}

/** A URI that an image can show. */
export async function localFileUri({ id }: Pick<LocalFile, 'id' | 'mime'>): Promise<string> {
  return new File(folder(), id).uri;
}

export async function deleteLocalFile(id: string): Promise<void> {
  const file = new File(folder(), id);
  if (file.exists) file.delete();
}
