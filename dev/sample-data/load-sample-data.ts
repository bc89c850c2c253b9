import { loadSampleReminders } from './sample-reminders';
import type { SampleContext } from './sample-context';

export function loadSampleData(context: SampleContext): void {
  context.ports.notificationPermission.status = 'granted';
  loadSampleReminders(context);
}
