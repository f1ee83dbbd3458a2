/** A database or mail server that does not answer must not keep the process alive. */
const STOP_LIMIT_MS = 9000;

/** Stops in good order on the first SIGTERM or Ctrl-C. A later one changes nothing, since npm forwards them. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping = false;
  const onSignal = async (): Promise<void> => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => {
      console.error('Stopped without waiting any longer for the database.');
      process.exit(1);
    }, STOP_LIMIT_MS);
    await stop();
    process.exit(0);
  };
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, onSignal);
}
