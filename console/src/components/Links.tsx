import type { WorkerName } from '@hitohi/core/contract/console/workers';
import { formatMobile } from '@hitohi/core/text/contact';
import { Phone } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

export type RecordPage = 'postings' | 'reports' | 'sites' | 'workers';

interface RecordLinkProps {
  page: RecordPage;
  id: string;
  tab?: string;
  title?: string;
  /** Its name, or a badge. */
  children: ReactNode;
}

/** Opens a record. It keeps the text's colour, which leaves blue for what a row can do. */
export function RecordLink({ page, id, tab, ...link }: RecordLinkProps): ReactElement {
  return (
    <Link
      to={{ pathname: `/${page}/${encodeURIComponent(id)}`, search: tab && `?tab=${tab}` }}
      className="rounded-badge text-text outline-offset-0 hover:underline hover:*:underline"
      {...link}
    />
  );
}

export function PostingLink({ job }: { job: { id: string; title: string } }): ReactElement {
  return (
    <RecordLink page="postings" id={job.id}>
      {job.title}
    </RecordLink>
  );
}

export function WorkerLink({ worker }: { worker: WorkerName }): ReactElement {
  return (
    <RecordLink page="workers" id={worker.id}>
      {/* One long name must not widen its column for every row. */}
      <span className="inline-block max-w-52 stacked:max-w-full stacked:font-bold">
        {worker.displayName}{' '}
        <span className="inline-block max-w-full text-caption font-normal text-muted">
          {worker.registrationNumber}
        </span>
      </span>
    </RecordLink>
  );
}

export function PhoneLink({ phone }: { phone: string | null }): ReactNode {
  return (
    phone && (
      <a
        href={`tel:${phone}`}
        className="link inline-block whitespace-nowrap pointer-coarse:-my-1.5 pointer-coarse:py-2.75"
      >
        <Phone className="mr-1.5 hidden size-4 align-[-0.125em] xs:pointer-coarse:inline" />
        {formatMobile(phone)}
      </a>
    )
  );
}
