import { ar } from './messages/ar';
import { en } from './messages/en';

export { QuarantineContext } from './hooks/use-quarantined-count';

export const settingsMessages = { en, ar };
