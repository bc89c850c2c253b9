import { ar } from './messages/ar';
import { en } from './messages/en';

export const toolsMessages = { en, ar };
