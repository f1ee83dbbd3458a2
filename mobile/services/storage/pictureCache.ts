import { Directory, File, Paths } from 'expo-file-system';

// Private to the app and left out of backups. The system empties it when storage runs low.
const folder = (): Directory => new Directory(Paths.cache, 'pictures');

/** A URI that an image can show, or null if the picture is not on the device. */
export async function readCachedPicture(key: string): Promise<string | null> {
  const file = new File(folder(), key);
  return file.exists ? file.uri : null;
}

/** Gives a URI that an image can show. */
export async function cachePicture(key: string, bytes: ArrayBuffer): Promise<string> {
  folder().create({ idempotent: true });
  // Renamed once whole, so that a full disk leaves no broken picture behind.
  const file = new File(folder(), 'partial');
  file.write(new Uint8Array(bytes));
  file.rename(key);
  return file.uri;
}

export async function eraseCachedPictures(): Promise<void> {
  if (folder().exists) folder().delete();
}
