import { Contact } from 'expo-contacts';

import type { ContactEditor } from '../../ports/contact-editor';

/** The library's own cancel button is always in English. The system's follows the language. */
const FORM_OPTIONS = { showsCancelButton: false };

/** For iOS. */
export const expoContactEditor: ContactEditor = {
  async presentNewContact(contact) {
    const record = {
      givenName: contact.name,
      company: contact.organization || undefined,
      jobTitle: contact.jobTitle || undefined,
      note: contact.note || undefined,
      phones: contact.phones.map(({ value, label }) => ({
        number: value,
        label: label === 'fax' ? 'faxWork' : (label ?? 'mobile'),
      })),
      emails: contact.emails.map(({ value, label }) => ({
        address: value,
        label: label ?? 'other',
      })),
      addresses: contact.addresses.map(({ value, label }) => ({
        street: value,
        label: label ?? 'other',
      })),
      urlAddresses: contact.websites.map(({ value }) => ({ url: value, label: 'homepage' })),
    };
    await Contact.presentCreateForm(record, FORM_OPTIONS);
  },
};
