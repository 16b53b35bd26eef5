import { consoleApi } from '@hitohi/core/contract/console';
import type { Timesheet } from '@hitohi/core/contract/console/reports';
import { formatShift } from '@hitohi/core/wording/format';
import { compact } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useNavigate, useParams } from 'react-router';
import { History } from '../../components/audit/History';
import { Button } from '../../components/Button';
import { Dialog, DialogButtons } from '../../components/Dialog';
import { PhoneLink } from '../../components/Links';
import { useRecordAddress } from '../../components/ListDetail';
import { Loaded } from '../../components/States';
import { useRead } from '../../data/useRead';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Comparison } from './Comparison';
import { Evidence } from './Evidence';
import { Flags } from './Flags';
import { TimesDialog } from './TimesDialog';
import { useApproval } from './useApproval';
import { useNoShow } from './useNoShow';
import { useWords } from './wording';

function Decisions({ sheet }: { sheet: Timesheet }): ReactElement {
  const t = useWords();
  const approval = useApproval();
  const noShow = useNoShow(sheet);
  const [isTyping, setTyping] = useState(false);
  const { report } = sheet;
  return (
    <DialogButtons>
      <span className="mr-auto self-center empty:hidden">
        <PhoneLink phone={sheet.worker.phone} />
      </span>
      <div className="flex flex-wrap gap-2 *:grow">
        {(sheet.noShow || sheet.canFlagNoShow) && (
          <Button onClick={noShow.toggle}>{noShow.label}</Button>
        )}
        <Button disabled={sheet.job.nonsense !== null} onClick={() => setTyping(true)}>
          {t(report ? 'amend' : 'file')}
        </Button>
        {report?.approval === null && (
          <Button look="primary" busy={approval.isBusy} onClick={() => approval.start([sheet])}>
            {t('approve')}
          </Button>
        )}
      </div>
      {isTyping && <TimesDialog opened={sheet} onClose={() => setTyping(false)} />}
      {approval.result}
    </DialogButtons>
  );
}

function TimesheetDialog({ id }: { id: string }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const language = useLanguage();
  const navigate = useNavigate();
  const list = useRecordAddress()();
  const query = useRead(consoleApi.getTimesheet, { id });
  const { worker, job } = query.data?.timesheet ?? {};
  const about = job && [job.title, !job.nonsense && formatShift(job, language), job.siteName];

  return (
    <Dialog
      width="medium"
      title={worker?.displayName ?? t('title')}
      description={about && compact(about).join(' · ')}
      onClose={() => void navigate(list, { preventScrollReset: true })}
    >
      <Loaded query={query}>
        {({ timesheet, versions }) => (
          <>
            <Flags sheet={timesheet} />
            {!timesheet.job.nonsense && <Comparison sheet={timesheet} />}
            <Evidence sheet={timesheet} versions={versions} />
            <details>
              <summary>{common('history')}</summary>
              <History recordId={id} />
            </details>
            <Decisions sheet={timesheet} />
          </>
        )}
      </Loaded>
    </Dialog>
  );
}

/** The hire that the address names, over the page's own list. */
export function OpenTimesheet(): ReactNode {
  const { id } = useParams();
  return id && <TimesheetDialog key={id} id={id} />;
}
