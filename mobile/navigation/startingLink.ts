import { Linking } from 'react-native';

// The navigator exists only while someone is signed in, so a link that comes before then is saved for it.
let pendingLink: string | null | Promise<string | null> = Linking.getInitialURL();
let reservedFor: string | null = null;
Linking.addEventListener('url', ({ url }) => {
  pendingLink = url;
  reservedFor = null;
});

export async function startingLink(): Promise<string | null> {
  return pendingLink;
}

export function forgetStartingLink(): void {
  pendingLink = null;
}

export function reserveStartingLink(adminId: string): void {
  reservedFor = adminId;
}

export function startingLinkOwner(): string | null {
  return reservedFor;
}
