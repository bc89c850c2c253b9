import type { FakePorts } from '../fakes/create-fake-ports';

export function NotificationTray({
  ports: { clock, notificationScheduler },
}: {
  ports: FakePorts;
}) {
  const nextFireMs = notificationScheduler.getNextFireMs();
  return (
    <fieldset>
      <legend>Notifications</legend>
      <button
        disabled={nextFireMs === null}
        onClick={() => clock.setNowMs(nextFireMs ?? clock.getNowMs())}
      >
        Skip to next notification
      </button>
      {notificationScheduler.getDisplayed().map(({ id, content, actionLabels }) => (
        <article key={id} dir="auto">
          <strong>{content.title}</strong>
          <p>{content.body}</p>
          <button onClick={() => void notificationScheduler.pressNotification(id, 'done')}>
            {actionLabels.done}
          </button>
          <button onClick={() => void notificationScheduler.pressNotification(id, 'snooze')}>
            {actionLabels.snooze}
          </button>
          <button onClick={() => void notificationScheduler.pressNotification(id, 'open')}>
            Open
          </button>
        </article>
      ))}
    </fieldset>
  );
}
