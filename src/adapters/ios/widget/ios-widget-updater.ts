import { findBestLanguageTag } from 'react-native-localize';

import { LANGUAGES } from '../../../i18n';
import { MAX_WIDGET_ENTRY_COUNTS } from '../../../lib/widget/limits';
import type { WidgetUpdater } from '../../../ports/widget-updater';
import { toCommonProps, toLayoutContent } from '../../widget/layout-props';
import { iosWidget } from './ios-widget';

export function createIosWidgetUpdater(): WidgetUpdater {
  let storedFingerprint = '';
  return {
    maxEntryCount: MAX_WIDGET_ENTRY_COUNTS.ios,
    setTimeline(timeline) {
      // The extension takes its direction from the first device language that it is localized in.
      const isHostRtl = findBestLanguageTag(LANGUAGES)?.isRTL ?? false;
      const commonProps = toCommonProps(timeline, { isRtl: isHostRtl });
      const entries = timeline.entries.map(({ startsAtMs, content }) => ({
        date: new Date(startsAtMs),
        props: { ...commonProps, content: toLayoutContent(content, timeline.theme) },
      }));
      // WidgetKit rations background reloads. The first entry's date is always the current time.
      const fingerprint = JSON.stringify([entries[0]?.props, entries.slice(1)]);
      if (fingerprint !== storedFingerprint) {
        iosWidget.updateTimeline(entries);
        storedFingerprint = fingerprint;
      }
    },
  };
}
