export const en = {
  title: 'Reminder health',
  healthy: {
    title: 'Everything is working',
    message: 'Your alerts can arrive on time.',
  },
  problems: {
    title_one: '{{count}} thing needs attention',
    title_other: '{{count}} things need attention',
    message_one: 'Fix it so alerts arrive on time.',
    message_other: 'Fix them so alerts arrive on time.',
  },
  row: {
    checking: 'Checking…',
    blocked: 'Your alerts can’t arrive right now',
    problems_one: '{{count}} thing could delay your alerts',
    problems_other: '{{count}} things could delay your alerts',
  },
  needsAttention: 'Needs attention',
  working: 'Working',
  allowed: 'Allowed',
  notRestricted: 'Off for this app',
  checks: {
    pause: { title: 'All reminders paused', failing: 'Nothing will alert you', action: 'Resume' },
    notifications: { title: 'Notifications', failing: 'No alert can appear', action: 'Allow' },
    channel: {
      title: 'Notification categories',
      failing: 'One is turned off, so its reminders can’t appear',
      action: 'Allow',
    },
    scheduling: { title: 'Scheduling', failing: 'Some alerts weren’t accepted', action: 'Retry' },
    exactTiming: { title: 'Exact timing', failing: 'Alerts may be an hour late', action: 'Allow' },
    fullScreen: {
      title: 'Full-screen alerts',
      failing: 'Arrive as notifications',
      action: 'Allow',
    },
    timeSensitive: {
      title: 'Time-sensitive alerts',
      failing: 'A Focus can hold them back',
      action: 'Allow',
    },
    immediateDelivery: {
      title: 'Immediate delivery',
      failing: 'Alerts wait for the Scheduled Summary',
      action: 'Allow',
    },
    battery: {
      title: 'Battery restrictions',
      failing: 'May delay alerts. Choose “Don’t optimize” for this app.',
      action: 'Fix',
    },
    hibernation: {
      title: 'Pause when unused',
      failing: 'Stops alerts after months without opening the app. Turn it off.',
      action: 'Fix',
    },
  },
  schedule: {
    title: 'Schedule',
    nextAlert: 'Next alert',
    none: 'Nothing is scheduled',
    until: 'Scheduled until',
    complete: 'Every upcoming alert is scheduled',
    extension: {
      android: 'The schedule extends by itself as alerts arrive.',
      ios: 'iPhone holds a limited number of alerts. Opening the app extends the schedule, and you get a notification before it runs out.',
    },
  },
  test: {
    send: 'Send a test reminder',
    sent_one: 'It arrives in {{count}} second. Try locking your phone.',
    sent_other: 'It arrives in {{count}} seconds. Try locking your phone.',
  },
} as const;
