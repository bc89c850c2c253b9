// expo-widgets also evaluates this module at build time, with every package import left empty.
import type { WidgetContent, WidgetNoticeKind, WidgetTimeline } from '../../ports/widget-updater';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../ui/theme/colors';
import { DARK_TINTS, LIGHT_TINTS } from '../../ui/theme/tints';

/** Must equal the name in plugins/with-widget.ts. */
export const WIDGET_NAME = 'UpcomingReminders';

/** The `scheme` of app.config.ts; a route follows it. */
const URL_PREFIX = 'reminders-toolbox://';

/** A value for each color scheme of the system. */
type PerScheme<Value> = Record<'light' | 'dark', Value>;

export interface LayoutRow {
  key: string;
  title: string;
  timeText: string;
  color: PerScheme<string>;
  url: string;
}

export type LayoutContent =
  | { kind: 'list'; dateText: string; rows: LayoutRow[] }
  | { kind: WidgetNoticeKind; headline: string; description: string };

/** iOS stores props in UserDefaults, which rejects null, so no field is nullable. */
export interface CommonLayoutProps {
  title: string;
  addLabel: string;
  addUrl: string;
  appUrl: string;
  /** True when the app's language runs against the direction in which the OS lays widgets out. */
  isMirrored: boolean;
  palette: PerScheme<ReturnType<typeof selectPalette>>;
}

function selectPalette(colors: Colors) {
  const { surface, separator, textPrimary, textSecondary, accent, accentText, onAccent } = colors;
  return { surface, separator, textPrimary, textSecondary, accent, accentText, onAccent };
}

/** A `theme` other than `system` supplies its value for both color schemes. */
function applyTheme<Value>(theme: WidgetTimeline['theme'], light: Value, dark: Value) {
  return { light: theme === 'dark' ? dark : light, dark: theme === 'light' ? light : dark };
}

export function toCommonProps(
  { title, addButton, isRtl, theme }: Omit<WidgetTimeline, 'entries'>,
  host: { isRtl: boolean },
): CommonLayoutProps {
  return {
    title,
    addLabel: addButton.label,
    addUrl: URL_PREFIX + addButton.route,
    appUrl: `${URL_PREFIX}/`,
    isMirrored: isRtl !== host.isRtl,
    palette: applyTheme(theme, selectPalette(LIGHT_COLORS), selectPalette(DARK_COLORS)),
  };
}

export function toLayoutContent(
  content: WidgetContent,
  theme: WidgetTimeline['theme'],
): LayoutContent {
  if (content.kind !== 'list') {
    return content;
  }
  const rows = content.rows.map(({ tint, route, ...texts }) => ({
    ...texts,
    color: applyTheme(theme, LIGHT_TINTS[tint].graphic, DARK_TINTS[tint].graphic),
    url: URL_PREFIX + route,
  }));
  return { ...content, rows };
}

// Shown between installation and the first launch, when the app's language is still unknown.
export const INITIAL_COMMON_PROPS = toCommonProps(
  {
    title: 'Reminders Toolbox',
    addButton: { label: 'Add reminder', route: '/reminder/new' },
    isRtl: false,
    theme: 'system',
  },
  { isRtl: false },
);
export const INITIAL_CONTENT: LayoutContent = {
  kind: 'empty',
  headline: 'افتح التطبيق للبدء',
  description: 'Open the app to get started.',
};
