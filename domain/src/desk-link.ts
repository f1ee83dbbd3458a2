/** The key travels in the fragment, which browsers send to no server and so stays out of every log. */
export function deskLink(serverAddress: string, key: string): string {
  return `${serverAddress}/desk/#key=${key}`;
}

/** Takes only the characters of a key, since a link pasted from a message may end in its full stop. */
export function keyInLink(fragment: string): string | null {
  return /^#key=([\w-]+)/.exec(fragment)?.[1] ?? null;
}

/** Whether the address leads each device to itself, and so works only on the server's own computer. */
export function isLoopback(serverAddress: string): boolean {
  return /^https?:\/\/(([^/]+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?$/i.test(serverAddress);
}
