import type { TintName } from '../ui/theme/tints';

export interface WidgetRow {
  /** Unique within one `WidgetContent`. */
  key: string;
  title: string;
  timeText: string;
  tint: TintName;
  route: string;
}

/** `outdated`: the timeline has ended, and only the app can extend it. */
export type WidgetNoticeKind = 'empty' | 'paused' | 'outdated';

export type WidgetContent =
  | { kind: 'list'; dateText: string; rows: WidgetRow[] }
  | { kind: WidgetNoticeKind; headline: string; description: string };

/** `content` is shown from `startsAtMs` until the next entry starts. */
export interface WidgetEntry {
  startsAtMs: number;
  content: WidgetContent;
}

/** The widget runs outside the app, so every text is translated and formatted already. */
export interface WidgetTimeline {
  title: string;
  addButton: { label: string; route: string };
  isRtl: boolean;
  theme: 'system' | 'light' | 'dark';
  /** In chronological order. The last entry is shown indefinitely. */
  entries: WidgetEntry[];
}

export interface WidgetUpdater {
  /** The greatest length of `WidgetTimeline.entries`. */
  maxEntryCount: number;
  setTimeline(timeline: WidgetTimeline): void;
}
