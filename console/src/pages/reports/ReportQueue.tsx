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
import { SelectionBar } from '../../components/SelectionBar';
import { Paged } from '../../components/States';
import { type Column, RowButtons, Table } from '../../components/Table';
import { usePages } from '../../data/usePages';
import { useSelection } from '../../hooks/useSelection';
import { nameApplication } from '../applications/postingSummary';
import { TimesDialog } from './TimesDialog';
import { useApproval } from './useApproval';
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
    nameApplication,
    (row) => row.version,
  );
  const approval = useApproval();
  const [filing, setFiling] = useState<Timesheet | null>(null);

  const buttons: Column<Timesheet> = {
    align: 'end',
    cell: (row) => (
      <RowButtons disabled={approval.isBusy}>
        <Link to={addressOf(row.id)} preventScrollReset className="link">
          {t('open')}
        </Link>
        {isWaiting && (
          <Button look="link" onClick={() => approval.start([row])}>
            {t('approve')}
          </Button>
        )}
        {group === 'unreported' && !row.job.nonsense && (
          <Button look="link" onClick={() => setFiling(row)}>
            {t('file')}
          </Button>
        )}
      </RowButtons>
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
      <SelectionBar selection={selection}>
        <Button busy={approval.isBusy} onClick={() => approval.start(selection.selected)}>
          {t('approveSelected')}
        </Button>
      </SelectionBar>
      {filing && <TimesDialog opened={filing} onClose={() => setFiling(null)} />}
      {approval.result}
    </>
  );
}
