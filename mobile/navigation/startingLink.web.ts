/** In a browser the navigator reads the address bar, which keeps the link during sign-in. */
export async function startingLink(): Promise<string | null> {
  return null;
}

export function forgetStartingLink(): void {
  window.history.replaceState(null, '', '/app/');
}
