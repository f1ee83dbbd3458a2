export type Unsubscribe = () => void;

export interface Signal<Value> {
  listen(listener: (value: Value) => void): Unsubscribe;
  send(value: Value): void;
}

/** How a service tells the layers above it that something happened, without importing them. */
export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send(value) {
      [...listeners].forEach((listener) => listener(value));
    },
  };
}
