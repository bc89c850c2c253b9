import type { WidgetContent, WidgetTimeline } from '../../src/ports/widget-updater';

export function buildListContent(titles: string[]): WidgetContent {
  const rows = titles.map((title, index) => ({
    key: `row-${index}`,
    title,
    timeText: `${index + 1}:00 PM`,
    tint: 'water' as const,
    route: `/reminder/task-${index}`,
  }));
  return { kind: 'list', dateText: 'Sun 10 January', rows };
}

export function buildTimeline(fields: Partial<WidgetTimeline> = {}): WidgetTimeline {
  return {
    title: 'Upcoming',
    addButton: { label: 'Add reminder', route: '/reminder/new' },
    isRtl: false,
    theme: 'system',
    entries: [{ startsAtMs: 0, content: buildListContent(['Medicine', 'Swimming']) }],
    ...fields,
  };
}
