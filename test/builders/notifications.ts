import type { NotificationContent, NotificationRequest } from '../../src/lib/notifications/request';

export function buildContent(fields: Partial<NotificationContent> = {}): NotificationContent {
  return {
    title: 'Task',
    body: 'Daily',
    tone: 'default',
    vibrate: true,
    important: false,
    route: '/reminder/task',
    ...fields,
  };
}

/** A request for 09:00 on 11 January 2027 in Doha. */
export function buildRequest(fields: Partial<NotificationRequest> = {}): NotificationRequest {
  const dueAtMs = Date.parse('2027-01-11T09:00+03:00');
  return {
    id: 'alert@2027-01-11T09:00',
    occurrenceKey: 'alert@2027-01-11T09:00',
    revision: '',
    dueAtMs,
    trigger: { kind: 'wallClock', instantMs: dueAtMs, dateTime: '2027-01-11T09:00' },
    content: buildContent(),
    dueTimeText: '9:00 AM',
    channelName: 'Reminders',
    actions: { doneLabel: 'Done', snoozeLabel: 'Snooze 10 min', snoozeMin: 10 },
    ...fields,
  };
}
