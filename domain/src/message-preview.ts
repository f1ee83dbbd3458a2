const PREVIEW_LENGTH = 120;

/** A message's first words, on one line. */
export function previewOf(body: string): string {
  const line = body.replace(/\s+/g, ' ').trim();
  // A code point takes at most two units, so this much always shows whether more follows.
  const start = [...line.slice(0, PREVIEW_LENGTH * 2 + 1)];
  return start.length > PREVIEW_LENGTH ? `${start.slice(0, PREVIEW_LENGTH).join('')}…` : line;
}
