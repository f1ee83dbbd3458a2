import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// A backup restored on another phone must not carry the sign-in with it.
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The keystore is slow, and every request needs the access token.
const known = new Map<string, string | null>();

/** iOS's keychain outlives the app, but AsyncStorage does not. If that is empty, the secret is an earlier owner's. */
async function readStored(name: string): Promise<string | null> {
  if ((await AsyncStorage.getAllKeys()).length === 0) await SecureStore.deleteItemAsync(name, THIS_DEVICE);
  return SecureStore.getItemAsync(name, THIS_DEVICE);
}

export async function readSecret(name: string): Promise<string | null> {
  if (!known.has(name)) {
    const stored = await readStored(name);
    if (!known.has(name)) known.set(name, stored);
  }
  return known.get(name) ?? null;
}

export async function writeSecret(name: string, text: string | null): Promise<void> {
  known.set(name, text);
  if (text === null) await SecureStore.deleteItemAsync(name, THIS_DEVICE);
  else await SecureStore.setItemAsync(name, text, THIS_DEVICE);
}
