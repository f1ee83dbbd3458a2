import type { Profile, TokenPair } from '@rqa/domain/schemas/auth';

import { queryClient } from '@/config/queryClient';
import { fetchHealth, fetchOwnProfile, revokeSignIn } from '@/services/api/auth';
import {
  accessLost,
  accessRenewed,
  currentAccessToken,
  freshAccessToken,
  renewAccessToken,
} from '@/services/api/renewal';
import { queueRevocation, sendRevocations } from '@/services/api/revocations';
import { watchForSilence } from '@/services/api/silence';
import { onReachabilityChange, watchConnectivity } from '@/services/realtime/connectivity';
import { afterFirstScreen } from '@/services/device/firstScreen';
import { persistQueryCache } from '@/services/storage/offlineCache';
import { eraseSharedFiles } from '@/services/device/fileSharing';
import { eraseCachedPictures } from '@/services/storage/pictureCache';
import { readSavedProfile, writeSavedProfile } from '@/services/storage/savedProfile';
import { loadServerAddress, serverAddress } from '@/services/storage/serverAddress';
import type { Unsubscribe } from '@/utils/signal';
import { keepSocketOpen, onServerEvent, onSocketConnect } from '@/services/realtime/socket';
import {
  claimsOf,
  onTokensChangedElsewhere,
  readTokens,
  writeTokens,
  type Claims,
} from '@/services/storage/tokens';

import { appStore } from './appStore';
import { reachabilityChanged } from './connectivity';
import { uploadsLost } from './outbox';
import { hasEntryAbout, persistSlices } from './persistence';
import { adminKnown, signedOut, type SignOutCause } from './session';

/** Undoes what the current sign-in started. */
let closeSession: (() => Promise<unknown>) | null = null;
let currentSignInId: string | undefined;

/** Handed over at start-up, since the store may not import the queries. */
let fetchFirstData: () => Promise<unknown>;
/** Data that comes this soon after the profile is waited for, so that the first screen is drawn only once. */
const FIRST_DATA_GRACE_MS = 100;

/** With nothing on the device, the profile and the first screen's data share one round trip. */
async function fetchProfileAndFirstData(): Promise<Profile> {
  const firstData = fetchFirstData();
  const profile = await fetchOwnProfile();
  await Promise.race([firstData, new Promise((resolve) => setTimeout(resolve, FIRST_DATA_GRACE_MS))]);
  return profile;
}

const signedInAdmin = () => appStore.getState().session.admin;

async function begin(claims: Claims): Promise<void> {
  const { adminId, role } = claims;
  // A sign-in that failed here may have left its first data behind.
  queryClient.clear();
  const profile = (await readSavedProfile(adminId)) ?? (await fetchProfileAndFirstData());
  const [stopPersisting, eraseCache] = await Promise.all([
    persistSlices(adminId),
    persistQueryCache(claims, hasEntryAbout),
    writeSavedProfile(adminId, profile),
  ]);
  appStore.dispatch(adminKnown({ ...profile, role }));
  currentSignInId = claims.signInId;

  const stops: Unsubscribe[] = [
    stopPersisting,
    onSocketConnect(checkAccess),
    onServerEvent('company:changed', checkAccess),
    afterFirstScreen(() => stops.push(keepSocketOpen({ token: freshAccessToken, onTrouble: checkAccess }))),
    watchForSilence(),
  ];
  closeSession = () => {
    stops.forEach((stop) => stop());
    return Promise.all([eraseCache(), writeSavedProfile(adminId, null)]);
  };
}

/** Drops the session and the company's data. Drafts and unsent messages stay on disk for the next sign-in. */
async function end(cause: SignOutCause): Promise<void> {
  const closing = closeSession?.();
  closeSession = null;
  appStore.dispatch(signedOut(cause));
  queryClient.clear();
  await Promise.all([closing, Promise.allSettled([eraseCachedPictures(), eraseSharedFiles()])]);
}

async function refreshProfile(): Promise<void> {
  const profile = await fetchOwnProfile();
  const admin = signedInAdmin();
  if (admin?.id !== profile.id) return;
  const known = { ...profile, role: admin.role };
  if (JSON.stringify(known) !== JSON.stringify(admin)) {
    appStore.dispatch(adminKnown(known));
    await writeSavedProfile(profile.id, profile);
  }
  // Date filters and what is overdue follow the zone.
  if (profile.timeZone !== admin.timeZone) void queryClient.invalidateQueries();
  if (profile.role !== admin.role) await renewAccessToken(await currentAccessToken());
}

/** Rereads the profile. A failure needs no handling here: the request has already reported an outage or a lost access. */
export function checkAccess(): void {
  refreshProfile().catch(() => undefined);
}

function adoptRole({ adminId, role }: Claims): void {
  const admin = signedInAdmin();
  if (admin?.id !== adminId || admin.role === role) return;
  appStore.dispatch(adminKnown({ ...admin, role }));
  void queryClient.resetQueries();
}

let lastStep: Promise<unknown> = Promise.resolve();

/** Sign-ins and sign-outs come from the admin, the server and other tabs; they must not interleave. */
function serially(step: () => Promise<void>): Promise<void> {
  const run = lastStep.then(step);
  lastStep = run.catch(() => undefined);
  return run;
}

/** Makes the session agree with the stored tokens. */
async function followTokens(): Promise<void> {
  const tokens = await readTokens();
  const claims = tokens && claimsOf(tokens.accessToken);
  const admin = signedInAdmin();
  // A tab that slept through a sign-out and the next sign-in must not carry its data over.
  if (claims && claims.adminId === admin?.id && claims.signInId === currentSignInId) return adoptRole(claims);
  if (admin || !claims) await end(null);
  if (claims) await begin(claims);
}

export function signInWith(tokens: TokenPair): Promise<void> {
  return serially(async () => {
    await writeTokens(tokens);
    await followTokens();
  });
}

/** Offline, the server is told once it is back in reach. If the device cannot store that, it is told now or never. */
async function revoke({ refreshToken }: TokenPair): Promise<void> {
  await queueRevocation(refreshToken).then(
    () => void sendRevocations(),
    () => void revokeSignIn(refreshToken).catch(() => undefined),
  );
}

export function signOut(cause: SignOutCause = 'chosen'): Promise<void> {
  return serially(async () => {
    const tokens = await readTokens();
    if (!tokens) return;
    if (cause === 'restored') appStore.dispatch(uploadsLost());
    await Promise.all([writeTokens(null), end(cause), cause === 'chosen' && revoke(tokens)]);
  });
}

/** Wires the services to the store and resumes the stored sign-in, if there is one. */
export function startSession(firstData: () => Promise<unknown>): Unsubscribe {
  fetchFirstData = firstData;
  const resume = (): Promise<void> => followTokens().catch(() => end(null));
  const stops = [
    onReachabilityChange((online) => appStore.dispatch(reachabilityChanged(online))),
    onReachabilityChange((online) => online && void sendRevocations()),
    // A phone has no server to ask until its address has been given.
    watchConnectivity(async () => serverAddress() && fetchHealth()),
    accessLost.listen((cause) => void signOut(cause)),
    accessRenewed.listen(adoptRole),
    onTokensChangedElsewhere(() => void serially(resume)),
  ];
  void serially(() => loadServerAddress().then(resume, resume)).then(sendRevocations);
  return () => stops.forEach((stop) => stop());
}
