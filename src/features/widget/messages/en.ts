export const en = {
  title: 'Upcoming',
  addReminder: 'Add reminder',
  empty: { headline: 'Nothing coming up', description: 'Tap + to add a reminder.' },
  paused: { headline: 'All reminders paused', description: 'Open the app to resume them.' },
  pausedUntil: 'Until {{date}}, {{time}}',
  outdated: { headline: 'More reminders ahead', description: 'Open the app to update this list.' },
} as const;
