import { Linking } from 'react-native';

// The navigator exists only while someone is signed in, so a link that comes before then is held for it.
let held: string | null | Promise<string | null> = Linking.getInitialURL();
Linking.addEventListener('url', ({ url }) => {
  held = url;
});

export async function startingLink(): Promise<string | null> {
  return held;
}

export function forgetStartingLink(): void {
  held = null;
}
