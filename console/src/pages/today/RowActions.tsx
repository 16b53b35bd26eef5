import type { BoardRow } from '@hitohi/core/contract/console/today';
import { ArrowLeftRight, ClipboardList, Ellipsis, Phone } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { useRecordAddress } from '../../components/ListDetail';
import { Menu, MenuItem } from '../../components/Menu';
import { useNoShow } from '../reports/useNoShow';
import { useWords } from './wording';

const LINK = 'link pointer-coarse:py-2.75';

interface RowActionsProps {
  row: BoardRow;
  onReplace: () => void;
}

/** The one thing that the row calls for, and a menu of the rest. */
export function RowActions({ row, onReplace }: RowActionsProps): ReactElement {
  const t = useWords();
  const navigate = useNavigate();
  const timesheet = useRecordAddress()(row.id);
  const noShow = useNoShow(row);
  const { sitePhone } = row.job;
  const isMissing = row.attendance.state === 'no_report' || row.attendance.state === 'no_show';
  const replace = row.standby > 0 && t('replaceCount', { count: row.standby });

  const trigger = (
    <button
      aria-label={t('moreFor', { name: row.worker.displayName })}
      className="top-2 right-0 -my-1.5 grid size-8 shrink-0 place-items-center rounded-control text-muted hover:bg-accent-tint hover:text-text pointer-coarse:size-11 stacked:absolute stacked:size-11"
    >
      <Ellipsis className="size-4" />
    </button>
  );
  return (
    <div className="flex items-center justify-end gap-2">
      {isMissing && replace && (
        <Button look="link" onClick={onReplace}>
          {replace}
        </Button>
      )}
      {isMissing && !replace && (
        <Link to={`/postings/${encodeURIComponent(row.job.id)}`} className={LINK}>
          {t('findReplacement')}
        </Link>
      )}
      {row.awaitsApproval && (
        <Link to={timesheet} preventScrollReset className={LINK}>
          {t('review')}
        </Link>
      )}
      <Menu trigger={trigger}>
        {(row.noShow || row.canFlagNoShow) && (
          <MenuItem icon={noShow.icon} onSelect={noShow.toggle}>
            {noShow.label}
          </MenuItem>
        )}
        {!isMissing && replace && (
          <MenuItem icon={ArrowLeftRight} onSelect={onReplace}>
            {replace}
          </MenuItem>
        )}
        {sitePhone && (
          <MenuItem icon={Phone} onSelect={() => location.assign(`tel:${encodeURI(sitePhone)}`)}>
            {t('callSite', { phone: sitePhone })}
          </MenuItem>
        )}
        <MenuItem
          icon={ClipboardList}
          onSelect={() => void navigate(timesheet, { preventScrollReset: true })}
        >
          {t('seeTimes')}
        </MenuItem>
      </Menu>
    </div>
  );
}
