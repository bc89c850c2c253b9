import type { en } from '../messages/en';

/** A warning or the outcome of an action. It shows as a banner, because a sheet hides toasts. */
export type Notice = keyof typeof en.notices;
