import { Button } from '@hitohi/console/src/components/Button';
import { AlarmClock, Bell } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import type { Message } from '../../src/controls';
import { Messages } from './Messages';
import { remote } from './phone';

const SCRIPTS = [
  { type: 'pay_update', title: 'Weekly pay approved', body: 'Your request has been approved.' },
  { type: 'job_alert', title: 'New jobs near you', body: '3 new jobs match your alert.' },
] as const;

/** `sent` is null for the fake, which has no outbox. */
export function Pushes({ sent }: { sent: Message[] | null }): ReactElement {
  const [noReminder, setNoReminder] = useState(false);
  return (
    <>
      <h2 className="font-bold">Scripted</h2>
      {SCRIPTS.map(({ type, title, body }) => (
        <Button
          key={type}
          icon={Bell}
          onClick={() =>
            remote()?.push({
              title,
              body,
              data: { type, jobId: null, noticeId: crypto.randomUUID() },
            })
          }
        >
          {title}
        </Button>
      ))}
      <Button icon={AlarmClock} onClick={() => setNoReminder(!remote()?.ringNextReminder())}>
        Ring the next shift reminder
      </Button>
      <p role="status" className="text-caption text-muted">
        {noReminder
          ? 'No reminder is waiting. Sign in as a worker who has a shift ahead.'
          : 'Each lands in the shade at the top of the phone.'}
      </p>
      {sent && (
        <>
          <h2 className="font-bold">Sent by the server</h2>
          <Messages
            messages={sent}
            whenEmpty="Hire the signed-in worker in the console to see one."
          />
        </>
      )}
    </>
  );
}
