import { useStore } from 'zustand';
import type { Simulator } from '../simulator';

const VISIBLE_PUSH_COUNT = 3;

export function PushSection({ simulator: { pushService } }: { simulator: Simulator }) {
  const { pushes } = useStore(pushService.store);

  return (
    <section>
      <h2>Push notifications</h2>
      {pushes.length === 0 && <small>Pushes to this phone appear here.</small>}
      {pushes.slice(0, VISIBLE_PUSH_COUNT).map(({ title, body }, pushIndex) => (
        <p key={pushIndex}>
          <small>{title}</small>
          {body} <button onClick={() => pushService.tapPush(pushIndex)}>Open</button>
        </p>
      ))}
    </section>
  );
}
