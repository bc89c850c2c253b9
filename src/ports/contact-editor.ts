import type { ContactCard } from '../lib/codes';

export interface ContactEditor {
  /** Opens the system's new-contact form, filled in from `contact`. Needs no permission. */
  presentNewContact(contact: ContactCard): Promise<void>;
}
