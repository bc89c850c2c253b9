import { Contact } from 'expo-contacts';

import type { ContactEditor } from '../../ports/contact-editor';

export const expoContactEditor: ContactEditor = {
  async presentNewContact(contact) {
    await Contact.presentCreateForm({
      givenName: contact.name,
      company: contact.organization || undefined,
      jobTitle: contact.jobTitle || undefined,
      note: contact.note || undefined,
      phones: contact.phones.map(({ value, label }) => ({
        number: value,
        label: label ?? 'mobile',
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
    });
  },
};
