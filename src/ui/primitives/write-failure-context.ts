import { createContext } from 'react';

/** Tells the user that a change was not saved. Null outside `ToastProvider`. */
export const WriteFailureContext = createContext<(() => void) | null>(null);
