import { useStore } from 'zustand';
import type { Simulator } from '../simulator';

const VISIBLE_EVENT_COUNT = 5;

export function EventSection({ simulator }: { simulator: Simulator }) {
  const { notification } = useStore(simulator.backgroundTask.store);
  const { events } = useStore(simulator.eventLog.store);

  return (
    <section>
      <h2>Outside the app</h2>
      {notification && (
        <p>
          <small>persistent notification</small>
          {notification.title}: {notification.body}
        </p>
      )}
      {notification?.controls && (
        <p>
          <small>{notification.controls.title} (Android)</small>
          {notification.controls.actions.map(({ id, label }) => (
            <button key={id} onClick={() => simulator.backgroundTask.pressAction(id)}>
              {label}
            </button>
          ))}
        </p>
      )}
      {events.length === 0 && <small>Notifications, vibrations and shares appear here.</small>}
      {events.slice(0, VISIBLE_EVENT_COUNT).map(({ id, type, text }) => (
        <p key={id}>
          <small>{type}</small>
          {text}
        </p>
      ))}
    </section>
  );
}
