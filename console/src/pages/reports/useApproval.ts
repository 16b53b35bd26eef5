import { consoleApi } from '@hitohi/core/contract/console';
import type { BulkResult } from '@hitohi/core/contract/console/bulk';
import type { Timesheet } from '@hitohi/core/contract/console/reports';
import { useWrite } from '../../data/useWrite';
import { type Bulk, useBulk } from '../../hooks/useBulk';
import { nameApplication } from '../applications/postingSummary';
import { useWords } from './wording';

interface Approval extends Pick<Bulk<Timesheet>, 'isBusy' | 'result'> {
  start: (sheets: Timesheet[]) => void;
  run: (sheets: Timesheet[]) => Promise<void>;
}

/** Approves reports as they were drawn. The server refuses any that has changed since. */
export function useApproval(): Approval {
  const t = useWords();
  const bulk = useBulk<Timesheet>(nameApplication);
  const approve = useWrite(consoleApi.approveReports);
  const done = (sheets: Timesheet[]): string => t('approveDone', { count: sheets.length });
  const sender =
    (sheets: Timesheet[]) =>
    (ids: string[]): Promise<BulkResult> => {
      const versions = sheets.filter(({ id }) => ids.includes(id)).map(({ version }) => version);
      return approve({ ids, versions });
    };
  return {
    ...bulk,
    start: (sheets) => bulk.start(sheets, sender(sheets), done(sheets)),
    run: (sheets) => bulk.run(sheets, sender(sheets), done(sheets)),
  };
}
