import { DEVELOPMENT_PORT } from '@/config/network';

/** The server serves the web build itself; only Expo's development server is another origin. */
export function serverAddress(): string {
  const { origin, protocol, hostname } = window.location;
  return __DEV__ ? `${protocol}//${hostname}:${DEVELOPMENT_PORT}` : origin;
}

export function isAddressASetting(): boolean {
  return false;
}

export async function loadServerAddress(): Promise<void> {}

export async function chooseServerAddress(_origin: string): Promise<void> {}
