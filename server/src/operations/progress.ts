export type Progress = (what: string, done: number, all: number) => void;

/** Prints a line for each tenth done, which reads as well in a log as on a terminal. */
export function printedProgress(): Progress {
  let last = '';
  return (what, done, all) => {
    const line = `${what}: ${all === 0 ? 100 : Math.floor((done / all) * 10) * 10}%`;
    if (line !== last) console.log((last = line));
  };
}
