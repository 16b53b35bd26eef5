import { consoleApi } from '@hitohi/core/contract/console';
import {
  RECENT_DAYS,
  type ReportGroup,
  type Timesheet,
} from '@hitohi/core/contract/console/reports';
import { ClipboardCheck } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Link } from 'react-router';
import { Button } from '../../components/Button';
import { useRecordAddress } from '../../components/ListDetail';
import { Paged } from '../../components/States';
import { type Column, SelectionBar, Table } from '../../components/Table';
import { usePages } from '../../data/usePages';
import { useSelection } from '../../hooks/useSelection';
import { TimesDialog } from './TimesDialog';
import { nameTimesheet, useApproval } from './useApproval';
import { useReportColumns } from './useReportColumns';
import { useWords } from './wording';

interface ReportQueueProps {
  group: ReportGroup;
  date: string;
  q: string;
}

export function ReportQueue({ group, date, q }: ReportQueueProps): ReactElement {
  const t = useWords();
  const addressOf = useRecordAddress();
  const pages = usePages(consoleApi.listTimesheets, { group, date, q });
  const isWaiting = group === 'waiting';
  // Keyed by version, so that a report loses its tick when its worker corrects it.
  const selection = useSelection(
    (isWaiting && pages.data) || [],
    nameTimesheet,
    (row) => row.version,
  );
  const approval = useApproval();
  const [filing, setFiling] = useState<Timesheet | null>(null);

  const buttons: Column<Timesheet> = {
    align: 'end',
    cell: (row) => (
      <fieldset disabled={approval.isBusy} className="flex items-center justify-end gap-4">
        <Link to={addressOf(row.id)} preventScrollReset className="link">
          {t('open')}
        </Link>
        {/* The second click of a double click would land on the row that moves up. */}
        {isWaiting && (
          <Button look="link" onClick={({ detail }) => detail < 2 && approval.start([row])}>
            {t('approve')}
          </Button>
        )}
        {group === 'unreported' && !row.job.nonsense && (
          <Button look="link" onClick={() => setFiling(row)}>
            {t('file')}
          </Button>
        )}
      </fieldset>
    ),
  };
  const columns = [...useReportColumns(group), buttons];
  const isBounded = !date && !isWaiting && (group === 'unreported' || q !== '');

  return (
    <>
      <Paged
        pages={pages}
        empty={t(q || date ? 'noMatch' : `${group}Empty`)}
        emptyIcon={ClipboardCheck}
      >
        {(rows) => (
          <Table
            label={t(group)}
            rows={rows}
            columns={columns}
            selection={isWaiting ? selection : undefined}
          />
        )}
      </Paged>
      {isBounded && (
        <p className="text-center text-caption text-muted">
          {t(`${group}Reach`, { days: RECENT_DAYS })}
        </p>
      )}
      {selection.selectable.length > 0 && (
        <SelectionBar count={selection.selected.length}>
          <Button busy={approval.isBusy} onClick={() => approval.start(selection.selected)}>
            {t('approveSelected')}
          </Button>
        </SelectionBar>
      )}
      {filing && <TimesDialog opened={filing} onClose={() => setFiling(null)} />}
      {approval.result}
    </>
  );
}
