import type { ReactElement } from 'react';
import { CutOuts } from '../display/cutOuts';
import { Keyboard } from '../display/keyboard';
import { type CardText, clearShade, pullShade, tapNotification, useShade } from './shade';
import './system.css';

function Lines({ title, body }: CardText): ReactElement {
  return (
    <>
      <strong>{title}</strong>
      <span>{body}</span>
    </>
  );
}

/** What a phone's system draws over the app: the shade, another app, its bars and its keyboard. */
export function SystemOverlay(): ReactElement {
  const { notifications, pulled, otherApp } = useShade();
  return (
    <aside aria-label="Phone system" className="system" data-pulled={pulled}>
      {notifications.length > 0 && (
        <button className="system-tab" aria-expanded={pulled} onClick={() => pullShade(!pulled)}>
          Shade · {notifications.length}
        </button>
      )}
      {pulled && (
        <>
          {notifications.map((notification) => (
            <button
              key={notification.id}
              className="system-card"
              onClick={() => tapNotification(notification)}
            >
              <small>Hitohi</small>
              <Lines title={notification.title} body={notification.body} />
            </button>
          ))}
          <button className="system-clear" onClick={clearShade}>
            Clear all
          </button>
        </>
      )}
      {otherApp && (
        <output className="system-card">
          <Lines {...otherApp} />
        </output>
      )}
      <CutOuts />
      <Keyboard />
    </aside>
  );
}
