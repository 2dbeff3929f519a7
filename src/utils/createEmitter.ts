/** Returns a set of listeners for one kind of event. */
export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    subscribe(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value: Value): void {
      [...listeners].forEach(listener => listener(value));
    },
    hasListeners: () => listeners.size > 0,
  };
}

/** Returns an emitter that keeps the latest value emitted without a listener for the next one. */
export function createBufferedEmitter<Value>() {
  const emitter = createEmitter<Value>();
  let bufferedValues: Value[] = [];

  return {
    subscribe(listener: (value: Value) => void): () => void {
      bufferedValues.splice(0).forEach(value => listener(value));
      return emitter.subscribe(listener);
    },
    emit(value: Value): void {
      bufferedValues = emitter.hasListeners() ? [] : [value];
      emitter.emit(value);
    },
  };
}
