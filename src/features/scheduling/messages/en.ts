export const en = {
  doneAction: 'Done',
  snoozeAction_one: 'Snooze {{count}} min',
  snoozeAction_other: 'Snooze {{count}} min',
  pauseAll: 'Pause all',
  resume: 'Resume',
  paused: {
    title: 'All reminders paused',
    message: 'Nothing will alert you until you resume.',
  },
  denied: {
    title: 'Notifications are off',
    message: 'Allow them to get your reminders.',
  },
  failed: {
    title: 'Some alerts aren’t scheduled',
    message: 'The phone didn’t accept them.',
  },
  permission: {
    title: 'Get your reminders on time',
    message: 'Alerts arrive as notifications, made on this phone.',
  },
} as const;
