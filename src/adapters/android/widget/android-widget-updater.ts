import { PixelRatio } from 'react-native';
import { getLocales } from 'react-native-localize';

import { MAX_WIDGET_ENTRY_COUNTS } from '../../../lib/widget/limits';
import type { WidgetUpdater } from '../../../ports/widget-updater';
import { toCommonProps, toLayoutContent } from '../../widget/layout-props';
import { androidWidget } from './android-widget';

export const androidWidgetUpdater: WidgetUpdater = {
  maxEntryCount: MAX_WIDGET_ENTRY_COUNTS.android,
  setTimeline(timeline) {
    androidWidget.updateSnapshot({
      // The launcher takes its direction from the device's first language.
      ...toCommonProps(timeline, { isRtl: getLocales()[0]?.isRTL ?? false }),
      fontScale: PixelRatio.getFontScale(),
      entries: timeline.entries.map(({ startsAtMs, content }) => ({
        startsAtMs,
        content: toLayoutContent(content, timeline.theme),
      })),
    });
  },
};
