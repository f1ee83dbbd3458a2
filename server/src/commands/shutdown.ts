/** Stops in good order on the first SIGTERM or Ctrl-C. A later one changes nothing, since npm forwards them. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit(0))));
  }
}
