export const en = {
  snooze: 'Default snooze',
  snoozeMinutes: 'Minutes',
  hijri: {
    title: 'Hijri date',
    unadjusted: 'Umm al-Qura',
    today: 'Today is {{date}}',
    ahead_one: '{{count}} day ahead',
    ahead_other: '{{count}} days ahead',
    behind_one: '{{count}} day behind',
    behind_other: '{{count}} days behind',
  },
  appearance: 'Appearance',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  promise: 'No account, no ads, no tracking.',
  quarantine: {
    title_one: '{{count}} saved item couldn’t be read',
    title_other: '{{count}} saved items couldn’t be read',
    message: 'Everything else is intact. Restore a backup to get it back.',
  },
  about: {
    title: 'About and privacy',
    version: 'Version {{version}}',
    privacyTitle: 'Privacy',
    privacy: {
      storage: {
        title: 'Your data stays on this phone',
        text: 'It is never uploaded, and it is left out of cloud backups.',
      },
      tracking: { title: 'No account or tracking', text: 'There are no ads and no analytics.' },
      network: {
        title: 'Internet only for prices',
        text: 'The app downloads public currency rates and metal prices, and sends nothing about you.',
      },
      permissions: {
        title: 'Permissions when needed',
        text: 'Each is asked for the first time you use a feature that needs it.',
      },
    },
    creditsTitle: 'Credits',
    credits: {
      cities: { title: 'City coordinates', text: 'GeoNames (geonames.org), under CC BY 4.0.' },
      prayer: {
        title: 'Prayer times and Hijri dates',
        text: 'Calculated on this phone with Adhan by Batoul Apps and the Umm al-Qura calendar.',
      },
      rates: { title: 'Rates and prices', text: 'Frankfurter, Gold API and Exchange API.' },
      design: {
        title: 'Typeface and icons',
        text: 'IBM Plex Sans Arabic under the SIL Open Font License, and Lucide under the ISC License.',
      },
    },
  },
} as const;
