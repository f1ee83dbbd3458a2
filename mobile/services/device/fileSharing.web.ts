let lastUrl: string | undefined;

/** Saves the file among the browser's downloads. */
export async function shareFile(name: string, type: string, content: ArrayBuffer): Promise<void> {
  await eraseSharedFiles();
  lastUrl = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}

/** A download may start after the click has returned, so its content stays until the next one or sign-out. */
export async function eraseSharedFiles(): Promise<void> {
  if (lastUrl) URL.revokeObjectURL(lastUrl);
}
