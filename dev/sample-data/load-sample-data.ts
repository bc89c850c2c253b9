import { loadSampleReminders } from './sample-reminders';
import { loadSampleMoney } from './sample-money';
import { loadSampleVehicles } from './sample-vehicles';
import { loadSampleWater } from './sample-water';
import { loadSampleHabits } from './sample-habits';
import { loadSampleCodes } from './sample-codes';
import { loadSampleFiles } from './sample-files';
import { loadSampleArchives } from './sample-archives';
import { loadSampleApps } from './sample-apps';
import type { SampleContext } from './sample-context';

export async function loadSampleData(context: SampleContext): Promise<void> {
  context.ports.notificationPermission.status = 'granted';
  loadSampleReminders(context);
  await loadSampleMoney(context);
  await loadSampleVehicles(context);
  await loadSampleWater(context);
  await loadSampleHabits(context);
  await loadSampleCodes(context);
  await loadSampleFiles(context);
  await loadSampleArchives(context);
  loadSampleApps(context);
}
