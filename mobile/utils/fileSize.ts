const KB = 1024;
const MB = 1024 * KB;

/** "812 B", "240 KB" or "1.5 MB". Rounded up, so that a file over a limit never reads as within it. */
export function fileSizeText(bytes: number): string {
  if (bytes < KB) return `${bytes} B`;
  if (bytes <= 999 * KB) return `${Math.ceil(bytes / KB)} KB`;
  return `${Math.ceil((bytes * 10) / MB) / 10} MB`;
}
