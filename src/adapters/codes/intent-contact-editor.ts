import { startActivityAsync } from 'expo-intent-launcher';

import type { ContactCard, ContactEntry } from '../../lib/codes';
import type { ContactEditor } from '../../ports/contact-editor';

/** The extras of `ContactsContract.Intents.Insert`, and the `TYPE_*` constants of each data kind. */
const ENTRY_EXTRAS = {
  phones: {
    names: ['phone', 'secondary_phone', 'tertiary_phone'],
    types: { home: 1, mobile: 2, work: 3, fax: 4, unlabelled: 2 },
  },
  emails: {
    names: ['email', 'secondary_email', 'tertiary_email'],
    types: { home: 1, work: 2, mobile: 3, fax: 3, unlabelled: 3 },
  },
  addresses: {
    names: ['postal'],
    types: { home: 1, work: 2, mobile: 3, fax: 3, unlabelled: 3 },
  },
};

/** Websites, and entries beyond the number of extras, go into the note. */
function buildExtras(contact: ContactCard): Record<string, string | number> {
  const extras: Record<string, string | number> = {};
  const surplusEntries: ContactEntry[] = [];
  for (const kind of ['phones', 'emails', 'addresses'] as const) {
    const { names, types } = ENTRY_EXTRAS[kind];
    for (const [index, entry] of contact[kind].entries()) {
      const name = names[index];
      if (name === undefined) {
        surplusEntries.push(entry);
      } else {
        extras[name] = entry.value;
        extras[`${name}_type`] = types[entry.label ?? 'unlabelled'];
      }
    }
  }
  const noteLines = [...contact.websites, ...surplusEntries].map(({ value }) => value);
  return {
    ...extras,
    name: contact.name,
    company: contact.organization,
    job_title: contact.jobTitle,
    notes: [...noteLines, contact.note].filter(Boolean).join('\n'),
  };
}

/** For Android, where expo-contacts omits the `name` extra, so that the form opens without a name. */
export const intentContactEditor: ContactEditor = {
  async presentNewContact(contact) {
    await startActivityAsync('android.intent.action.INSERT', {
      type: 'vnd.android.cursor.dir/contact',
      extra: buildExtras(contact),
    });
  },
};
