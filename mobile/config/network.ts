/** Where the server listens while the app runs under Expo's development server. */
export const DEVELOPMENT_PORT = 4000;

export const REQUEST_TIMEOUT_MS = 15_000;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
export const HEALTH_TIMEOUT_MS = 5_000;
export const TRANSFER_STALL_MS = 60_000;

/** After this long with requests waiting and nothing heard, a health check asks whether the link is alive. */
export const SILENCE_BEFORE_CHECK_MS = 1_500;
/** If the silence then lasts this much longer, the app is offline. */
export const SILENCE_AFTER_CHECK_MS = 3_500;

/** An access token this close to its end is renewed before it opens a socket. */
export const TOKEN_MARGIN_MS = 30_000;

/** The pause before a repeated attempt: it doubles up to 8 s, spread so that phones do not return in step. */
export function backoffMs(attempt: number): number {
  return Math.min(500 * 2 ** attempt, 8_000) * (0.75 + Math.random() / 2);
}
