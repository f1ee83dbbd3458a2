/** Few enough to leave connections, and most of a poor link, to the admin's actions. */
const AT_ONCE = 2;

let running = 0;
const waiting: (() => void)[] = [];

/** The latest to ask goes first, since that picture is the one on screen. */
export async function queueDownload<Result>(download: () => Promise<Result>): Promise<Result> {
  if (running < AT_ONCE) running++;
  else await new Promise<void>((start) => waiting.push(start));
  try {
    return await download();
  } finally {
    const next = waiting.pop();
    if (next) next();
    else running--;
  }
}
