import type { WorkerName } from '@hitohi/core/contract/console/workers';
import { formatMobile } from '@hitohi/core/text/contact';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

/** A worker's name and number, which open their record. */
export function WorkerLink({ worker }: { worker: WorkerName }): ReactElement {
  return (
    <Link
      to={`/workers/${encodeURIComponent(worker.id)}`}
      className="rounded-badge hover:underline"
    >
      {worker.displayName}{' '}
      <span className="text-caption whitespace-nowrap text-muted">{worker.registrationNumber}</span>
    </Link>
  );
}

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <a href={`tel:${phone}`} className="link whitespace-nowrap">
      {formatMobile(phone)}
    </a>
  );
}
