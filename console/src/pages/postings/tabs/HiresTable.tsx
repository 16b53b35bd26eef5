import type { Hire } from '@hitohi/core/contract/console/postings';
import type { ReactElement } from 'react';
import { PhoneLink, WorkerLink } from '../../../components/Links';
import { Paged } from '../../../components/States';
import { type Column, Table } from '../../../components/Table';
import type { Pages } from '../../../data/usePages';
import { useCommonWords } from '../../../i18n/common';
import { useFieldLabels } from '../../../i18n/fields';
import { useWords } from './wording';

interface HiresTableProps {
  label: string;
  hires: Pages<Hire>;
  about: Column<Hire>;
}

/** Hired workers, one thing about each, and the number on which to chase it. */
export function HiresTable({ label, hires, about }: HiresTableProps): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const labelOf = useFieldLabels();
  const columns: Column<Hire>[] = [
    {
      heading: common('worker'),
      wraps: true,
      cell: ({ worker }) => <WorkerLink worker={worker} />,
    },
    about,
    {
      heading: labelOf('phone'),
      selfEvident: true,
      cell: ({ worker: { phone } }) => <PhoneLink phone={phone} />,
    },
  ];
  return (
    <Paged pages={hires} empty={t('noHires')}>
      {(rows) => <Table label={label} columns={columns} rows={rows} />}
    </Paged>
  );
}
