/** Read anew each time: another tab may have rotated the tokens, and using an old one ends the sign-in. */
export async function readSecret(name: string): Promise<string | null> {
  return window.localStorage.getItem(name);
}

export async function writeSecret(name: string, text: string | null): Promise<void> {
  if (text === null) window.localStorage.removeItem(name);
  else window.localStorage.setItem(name, text);
}
