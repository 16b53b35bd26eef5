import { Button } from '@hitohi/console/src/components/Button';
import { formatShift } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { fakeApi } from '../../src/controls';
import { send, usePolled } from './calls';
import { Choice } from './Choice';
import { Caption } from './Frames';

const CARD = 'flex flex-col gap-1 rounded-card border bg-page p-4';

export function FakeControls(): ReactElement {
  const { data: { fault, pending } = { fault: 'none', pending: [] } } = usePolled(
    fakeApi.getState,
    {},
  );
  return (
    <section className="flex w-96 flex-col overflow-y-auto">
      <Caption title="The fake server" />
      <div className={`${CARD} mb-2`}>
        <Choice
          label="How it answers"
          value={fault}
          choices={{
            none: 'Normally',
            delay: 'After a delay of 3 seconds',
            conflict: 'With 409 to every change',
            timeout: 'Never, so calls time out',
          }}
          onChange={(chosen) => send(fakeApi.setFault, { fault: chosen })}
        />
      </div>
      <Caption title="Waiting for your decision" />
      <ul className="flex flex-col gap-2">
        {pending.length === 0 && (
          <li className={`${CARD} text-muted`}>
            Apply to a job on the phone, then decide it here.
          </li>
        )}
        {pending.map(({ id, workerName, job }) => (
          <li key={id} className={CARD}>
            <h3 className="font-bold">{job.title}</h3>
            <p className="text-caption text-muted">
              {workerName} · {formatShift(job, 'en')}
            </p>
            <div className="mt-1 flex justify-end gap-2">
              <Button onClick={() => send(fakeApi.decide, { id, status: 'rejected' })}>
                Reject
              </Button>
              <Button look="primary" onClick={() => send(fakeApi.decide, { id, status: 'hired' })}>
                Hire
              </Button>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
