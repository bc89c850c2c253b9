export type Unsubscribe = () => void;

export interface Subscribable {
  subscribe(listener: () => void): Unsubscribe;
}

export interface Emitter extends Subscribable {
  notifyListeners(): void;
}

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners() {
      for (const listener of [...listeners]) {
        listener();
      }
    },
  };
}

/** Returns a `Subscribable` whose listeners run whenever one of `sources` notifies. */
export function combineSubscribables(...sources: Subscribable[]): Subscribable {
  return {
    subscribe(listener) {
      const unsubscribeFunctions = sources.map((source) => source.subscribe(listener));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
