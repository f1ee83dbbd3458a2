import type { Context } from './context.ts';
import { MINUTE } from './durations.ts';

/** Periodic work. It must be safe to run on several servers at once. */
export type Chore = (context: Context) => Promise<void>;

/** Runs the chores now and then every minute. The returned function waits for the round in hand. */
export function startChores(
  context: Context,
  chores: Chore[],
  onFault: (error: unknown) => void,
): () => Promise<void> {
  const runAll = async (): Promise<void> => {
    for (const chore of chores) await chore(context).catch(onFault);
  };
  let round = runAll();
  const timer = setInterval(() => (round = round.then(runAll)), MINUTE);
  return () => {
    clearInterval(timer);
    return round;
  };
}
