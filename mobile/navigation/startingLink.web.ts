/** In a browser the navigator reads the address bar, which keeps the link during sign-in. */
export async function startingLink(): Promise<string | null> {
  return null;
}

export function forgetStartingLink(): void {
  window.history.replaceState(null, '', '/app/');
}

/** The history entry's state outlasts a reload, and a newly opened link has none. */
export function reserveStartingLink(adminId: string): void {
  window.history.replaceState({ ...window.history.state, reservedFor: adminId }, '');
}

export function startingLinkOwner(): string | null {
  return window.history.state?.reservedFor ?? null;
}
