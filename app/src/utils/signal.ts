export type Unsubscribe = () => void;

export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: (listener: (event: Event) => void): Unsubscribe => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: Event) => [...listeners].forEach((listener) => listener(event)),
    listenerCount: () => listeners.size,
  };
}

/** A value that announces its changes. */
export interface Signal<Value> {
  get: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface WritableSignal<Value> extends Signal<Value> {
  set: (value: Value) => void;
}

export function createSignal<Value>(initial: Value): WritableSignal<Value> {
  const changes = createEmitter<Value>();
  let current = initial;
  return {
    get: () => current,
    subscribe: changes.subscribe,
    set: (value) => {
      if (value === current) return;
      current = value;
      changes.emit(value);
    },
  };
}
