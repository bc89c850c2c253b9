import { createEmitter, type Subscribable } from './emitter.ts';

/** `getValue` returns the same reference until the value changes. */
export interface ObservableValue<Value> extends Subscribable {
  getValue(): Value;
}

export interface MutableValue<Value> extends ObservableValue<Value> {
  setValue(value: Value): void;
}

export function createMutableValue<Value>(initialValue: Value): MutableValue<Value> {
  const emitter = createEmitter();
  let currentValue = initialValue;
  return {
    subscribe: emitter.subscribe,
    getValue: () => currentValue,
    setValue(value) {
      if (!Object.is(value, currentValue)) {
        currentValue = value;
        emitter.notifyListeners();
      }
    },
  };
}
