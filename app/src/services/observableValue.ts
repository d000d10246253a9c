export interface Observable<Value> {
  getValue(): Value;
  /** Calls `listener` now and after each change. Returns a function that unsubscribes. */
  subscribe(listener: (value: Value) => void): () => void;
}

interface ObservableValue<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

/** State that a service owns and a Recoil atom follows. */
export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}
