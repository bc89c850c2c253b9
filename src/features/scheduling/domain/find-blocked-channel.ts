import { getChannelId } from '../../../lib/notifications/request.ts';
import type { NotificationSchedule } from './schedule.ts';

/** Returns the first of `blockedIds` that an upcoming notification would use, or else null. */
export function findBlockedChannelId(
  blockedIds: readonly string[],
  { schedules, nowMs }: { schedules: readonly NotificationSchedule[]; nowMs: number },
): string | null {
  for (const schedule of schedules) {
    const fireTime = schedule.findNextFireTime(nowMs);
    const channelId = fireTime && getChannelId(schedule.getContent(fireTime));
    if (channelId !== null && blockedIds.includes(channelId)) {
      return channelId;
    }
  }
  return null;
}
