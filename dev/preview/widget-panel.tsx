import { router } from 'expo-router';

import type { FakePorts } from '../fakes/create-fake-ports';

/** Shows the widget's current content and links. Its layout exists only on a phone. */
export function WidgetPanel({ ports: { widgetUpdater } }: { ports: FakePorts }) {
  const { timeline } = widgetUpdater;
  const content = widgetUpdater.getContent();
  if (timeline === null || content === undefined) {
    return null;
  }
  return (
    <fieldset>
      <legend>Widget</legend>
      <div dir={timeline.isRtl ? 'rtl' : 'ltr'}>
        <p>
          <strong>{content.kind === 'list' ? timeline.title : content.headline}</strong>
        </p>
        <p>{content.kind === 'list' ? content.dateText : content.description}</p>
        {content.kind === 'list' &&
          content.rows.map(({ key, route, title, timeText }) => (
            <p key={key}>
              <button onClick={() => router.push(route)}>{title}</button> {timeText}
            </p>
          ))}
        <button onClick={() => router.push(timeline.addButton.route)}>
          {timeline.addButton.label}
        </button>
      </div>
    </fieldset>
  );
}
