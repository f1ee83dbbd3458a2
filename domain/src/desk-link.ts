/** The key travels in the fragment, which browsers send to no server and so stays out of every log. */
export function deskLink(serverAddress: string, key: string): string {
  return `${serverAddress}/desk/#key=${key}`;
}

/** Takes only the characters of a key, since a link pasted from a message may end in its full stop. */
export function keyInLink(fragment: string): string | null {
  return /^#key=([\w-]+)/.exec(fragment)?.[1] ?? null;
}
