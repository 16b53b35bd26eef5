import type { ReportGroup, Timesheet } from '@hitohi/core/contract/console/reports';
import { PhoneLink, WorkerLink } from '../../components/Links';
import { type Column, TwoLines } from '../../components/Table';
import { useCommonWords } from '../../i18n/common';
import { useFieldLabels } from '../../i18n/fields';
import { useLanguage } from '../../i18n/language';
import { nameJob } from '../applications/postingSummary';
import { Flags } from './Flags';
import { ScheduledCell, TappedCell, WorkedCell } from './TimeCells';
import { useWords } from './wording';

export function useReportColumns(group: ReportGroup): Column<Timesheet>[] {
  const t = useWords();
  const common = useCommonWords();
  const fields = useFieldLabels();
  const language = useLanguage();

  const reported: Column<Timesheet> = {
    heading: t('reported'),
    cell: ({ report }) => <WorkedCell times={report} />,
  };
  const ofGroup: Record<ReportGroup, Column<Timesheet>[]> = {
    waiting: [reported],
    unreported: [
      {
        heading: fields('phone'),
        selfEvident: true,
        cell: ({ worker }) => <PhoneLink phone={worker.phone} />,
      },
    ],
    approved: [
      reported,
      {
        heading: t('approved'),
        cell: ({ report }) => <WorkedCell times={report?.approval ?? null} />,
      },
    ],
  };

  return [
    {
      heading: common('worker'),
      wraps: true,
      cell: (row) => (
        <TwoLines caption={nameJob(row.job, language)}>
          <WorkerLink worker={row.worker} />
        </TwoLines>
      ),
    },
    { heading: t('scheduled'), cell: ({ job }) => <ScheduledCell job={job} /> },
    { heading: t('tapped'), cell: (row) => <TappedCell sheet={row} /> },
    ...ofGroup[group],
    {
      heading: t('flags'),
      wraps: true,
      selfEvident: true,
      cell: (row) => {
        const note = row.report?.approval?.reason ?? row.report?.comment;
        return (
          <>
            <Flags sheet={row} />
            {note && <p className="line-clamp-2 max-w-xs text-caption text-muted">{note}</p>}
          </>
        );
      },
    },
  ];
}
