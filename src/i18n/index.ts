import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './catalog';
export type { Formatter } from './formatter';
export * from './localizer';

export const commonMessages = { en, ar };
