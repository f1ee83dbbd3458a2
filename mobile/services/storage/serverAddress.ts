import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { DEVELOPMENT_PORT } from '@/config/network';

const ADDRESS_ENTRY = 'rqa/server-address';
let chosenAddress = '';

function developmentAddress(): string | null {
  const bundlerHost = __DEV__ ? Constants.expoConfig?.hostUri : undefined;
  return bundlerHost ? `http://${bundlerHost.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}` : null;
}

/** SERVER_ADDRESS, if the build was made with one. */
function fixedAddress(): string | null {
  return Constants.expoConfig?.extra?.serverAddress ?? developmentAddress();
}

/** The server's origin; empty in a release build that has none, until the admin has named it. */
export function serverAddress(): string {
  return fixedAddress() ?? chosenAddress;
}

export function isAddressASetting(): boolean {
  return fixedAddress() === null;
}

export async function loadServerAddress(): Promise<void> {
  chosenAddress = (await AsyncStorage.getItem(ADDRESS_ENTRY)) ?? '';
}

export async function chooseServerAddress(origin: string): Promise<void> {
  chosenAddress = origin;
  await AsyncStorage.setItem(ADDRESS_ENTRY, origin);
}
