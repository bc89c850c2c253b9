import type { FakePorts } from '../fakes/create-fake-ports';

export function NotificationTray({ ports }: { ports: FakePorts }) {
  const { alertWindow, clock, importantAlertAccess, notificationScheduler } = ports;
  const { pressNotification } = notificationScheduler;
  const nextFireMs = notificationScheduler.getNextFireMs();
  const canShowFullScreen = alertWindow !== null && importantAlertAccess.status === 'granted';
  return (
    <fieldset>
      <legend>Notifications</legend>
      <button
        disabled={nextFireMs === null}
        onClick={() => clock.setNowMs(nextFireMs ?? clock.getNowMs())}
      >
        Skip to next notification
      </button>
      {notificationScheduler.getDisplayed().map(({ id, content, dueTimeText, actions }) => (
        <article key={id} dir="auto">
          <strong>{content.title}</strong> <small>{dueTimeText}</small>
          <p>{content.body}</p>
          {actions !== null && (
            <>
              <button onClick={() => void pressNotification(id, 'done')}>
                {actions.doneLabel}
              </button>
              <button onClick={() => void pressNotification(id, 'snooze')}>
                {actions.snoozeLabel}
              </button>
            </>
          )}
          <button onClick={() => void pressNotification(id, 'open')}>Open</button>
          {content.important && canShowFullScreen && (
            <button onClick={() => alertWindow.isOpen.setValue(true)}>Show full screen</button>
          )}
        </article>
      ))}
    </fieldset>
  );
}
