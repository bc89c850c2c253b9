import { MAX_WIDGET_ENTRY_COUNTS } from '../../src/lib/widget/limits';
import type { Clock } from '../../src/ports/clock';
import type { PlatformName } from '../../src/ports/core-ports';
import type { WidgetContent, WidgetTimeline, WidgetUpdater } from '../../src/ports/widget-updater';

export function createFakeWidgetUpdater(device: { clock: Clock; platform: PlatformName }) {
  const maxEntryCount = MAX_WIDGET_ENTRY_COUNTS[device.platform];
  const updater = {
    maxEntryCount,
    timeline: null as WidgetTimeline | null,
    isFailing: false,

    setTimeline(timeline: WidgetTimeline): void {
      if (updater.isFailing) {
        throw new Error('The widget storage is unavailable');
      }
      updater.timeline = { ...timeline, entries: timeline.entries.slice(0, maxEntryCount) };
    },

    /** Returns what the home screen shows at `instantMs` if the app does not run until then. */
    getContent(instantMs = device.clock.getNowMs()): WidgetContent | undefined {
      return updater.timeline?.entries.findLast((entry) => entry.startsAtMs <= instantMs)?.content;
    },
  };
  return updater satisfies WidgetUpdater;
}
