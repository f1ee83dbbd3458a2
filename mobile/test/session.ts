import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Profile, TokenPair } from '@rqa/domain/schemas/auth';
import { act, cleanup } from '@testing-library/react-native';

import { reportReachable } from '@/services/realtime/connectivity';
import { signInWith, signOut, startSession } from '@/store/sessionLifecycle';

import { httpStandIn } from './httpStandIn';
import './quietCache';
import { socketStandIn } from './socketStandIn';

export const ASHA: Profile = {
  id: 'admin-asha',
  email: 'asha@example.com',
  name: 'Asha Mehta',
  role: 'super_admin',
  timeZone: 'Asia/Kolkata',
};

let issued = 0;

export function tokensFor({ id, role }: Profile, lifeSeconds = 600, sid = 'sign-in'): TokenPair {
  const claims = { sub: id, sid, role, exp: Math.floor(Date.now() / 1000) + lifeSeconds, serial: ++issued };
  return {
    accessToken: `header.${btoa(JSON.stringify(claims))}.signature`,
    refreshToken: `refresh-${issued}`,
  };
}

/** Starts the real session, with the stand-ins for a server. */
export async function signInAs(admin = ASHA, tokens = tokensFor(admin)) {
  httpStandIn.on('GET /me', () => admin);
  await act(() => signInWith(tokens));
  return tokens;
}

/** Cuts or restores HTTP and the socket together. */
export async function setReachable(reachable: boolean) {
  httpStandIn.reachable = reachable;
  await act(async () => reportReachable(reachable));
}

let stopSession: () => void;

beforeEach(() => {
  httpStandIn.on('GET /health', () => ({}));
  stopSession = startSession(async () => undefined);
});

afterEach(async () => {
  cleanup();
  await signOut('expired');
  reportReachable(true);
  stopSession();
  httpStandIn.reset();
  socketStandIn.reset();
  await AsyncStorage.clear();
});
