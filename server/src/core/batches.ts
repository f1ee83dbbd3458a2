import DataLoader from 'dataloader';

/**
 * Batches the calls made on one connection in one turn of the event loop into one call of `run`, which returns an
 * answer for each item, in order. Nothing is cached, so no answer is older than its call.
 */
export function batchedPer<Connection extends object, Item, Answer>(
  run: (connection: Connection, items: readonly Item[]) => Promise<Answer[]>,
): (connection: Connection, item: Item) => Promise<Answer> {
  const loaders = new WeakMap<Connection, DataLoader<Item, Answer>>();
  return (connection, item) => {
    let loader = loaders.get(connection);
    if (!loader) {
      loader = new DataLoader((items) => run(connection, items), {
        cache: false,
        batchScheduleFn: setImmediate,
      });
      loaders.set(connection, loader);
    }
    return loader.load(item);
  };
}
