const TYPING_PAUSE_MS = 120;

/** Delays a search's request. The next key press cancels its query, and so the request is never sent. */
export function typingPause(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, TYPING_PAUSE_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The search has changed'));
    });
  });
}
