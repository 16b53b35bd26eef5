import type { Subscribe } from './notifications';

interface Taps<Value> {
  emit: (value: Value) => void;
  subscribe: Subscribe<Value>;
}

/** A tap can start the app, long before a screen can act on it, so it waits for a listener. */
export function createTaps<Value>(): Taps<Value> {
  const listeners = new Set<(value: Value) => void>();
  let waiting: Value[] = [];

  return {
    emit: (value) => {
      if (listeners.size === 0) waiting = [value];
      listeners.forEach((listener) => listener(value));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      waiting.splice(0).forEach((value) => listener(value));
      return () => void listeners.delete(listener);
    },
  };
}
