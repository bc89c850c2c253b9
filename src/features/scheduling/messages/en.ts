export const en = {
  doneAction: 'Done',
  snoozeAction_one: 'Snooze {{count}} min',
  snoozeAction_other: 'Snooze {{count}} min',
  snooze: {
    title: 'Snooze',
    more: 'Other snooze times',
    duration: 'For {{duration}}',
    afterPrayer: 'After {{prayer}}',
  },
  pauseAll: 'Pause all',
  resume: 'Resume',
  paused: {
    title: 'All reminders paused',
    message: 'No alerts until you resume.',
    timedMessage: 'Resumes: {{end}}',
    setEnd: 'Set an end',
    changeEnd: 'Change',
  },
  pauseEnd: {
    title: 'Resume reminders',
    rowTitle: 'Resumes',
    inOneHour: 'In 1 hour',
    tomorrow: 'Tomorrow',
    onDate: 'On a date',
    manually: 'When I choose',
  },
  followUp: {
    title: 'Repeat until done',
    off: 'Off',
    interval: 'Every {{duration}}',
    limit: 'Up to {{repeatCount}} times, over {{duration}}',
    iosHint: 'On iPhone, opening the app sets up the repeats for the next few alerts.',
  },
  denied: {
    title: 'Notifications are off',
    message: 'Allow them to get your reminders.',
  },
  channelBlocked: {
    title: 'Some reminders are blocked',
    message: 'The phone has their notifications turned off.',
  },
  failed: {
    title: 'Some alerts aren’t scheduled',
    message: 'The phone didn’t accept them.',
  },
  inexact: {
    title: 'Alerts may be late',
    message: 'Exact timing is off for this app.',
  },
  fullScreenOff: {
    title: 'Full-screen alerts are off',
    message: 'This arrives as a notification.',
  },
  timeSensitiveOff: {
    title: 'Time-sensitive alerts are off',
    message: 'A Focus can hold this back.',
  },
  timeSensitiveHint: 'On iPhone this is a time-sensitive notification, which gets through a Focus.',
  channel: {
    normal: 'Reminders',
    important: 'Full-screen reminders',
    noVibration: 'No vibration',
  },
  notice: {
    title: 'Open the app to keep your reminders coming',
    body: 'iPhone holds a limited number of alerts. Opening the app schedules the next ones.',
  },
  test: {
    title: 'Test reminder',
    body: 'It works. Your reminders will arrive like this.',
  },
  permission: {
    title: 'Get your reminders on time',
    message: 'Alerts arrive as notifications, made on this phone.',
  },
} as const;
