import { createStore } from 'zustand/vanilla';

const MAX_EVENT_COUNT = 100;

interface DeviceEvent {
  id: string;
  type: string;
  text: string;
}

/** Records what a phone would do outside the app's window: notify, vibrate, share or dial. */
export class EventLog {
  readonly store = createStore<{ events: DeviceEvent[] }>(() => ({ events: [] }));

  addEvent(type: string, text: string): void {
    const event = { id: crypto.randomUUID(), type, text };
    this.store.setState(({ events }) => ({ events: [event, ...events].slice(0, MAX_EVENT_COUNT) }));
  }

  /** Returns the newest first. */
  listTexts(type: string): string[] {
    return this.store.getState().events.flatMap((event) => (event.type === type ? event.text : []));
  }
}
