export type Unsubscribe = () => void;

export interface Subscribable {
  subscribe(listener: () => void): Unsubscribe;
}

export interface Emitter extends Subscribable {
  notifyListeners(): void;
  listListeners(): (() => void)[];
}

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listListeners: () => [...listeners],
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

/** Runs a listener once, however many of `emitters` it is subscribed to. */
export function notifyDistinctListeners(emitters: Iterable<Pick<Emitter, 'listListeners'>>): void {
  for (const listener of new Set([...emitters].flatMap((emitter) => emitter.listListeners()))) {
    listener();
  }
}
