/**
 * The greatest timeline length per platform. Android rebuilds the timeline on every delivery and
 * at least daily. iOS runs no app code on delivery, but WidgetKit renders all entries ahead of time
 * within the extension's memory limit.
 */
export const MAX_WIDGET_ENTRY_COUNTS = { android: 12, ios: 100 };
