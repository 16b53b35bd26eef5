import { consoleApi } from '@hitohi/core/contract/console';
import type { SheetKind } from '@hitohi/core/contract/console/sheets';
import { type DateRange, plusMonths } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { type ReactElement, useState } from 'react';
import { Button } from '../Button';
import { ExportDialog, PeriodFields } from './ExportDialog';
import { ImportDialog } from './ImportDialog';
import { useExportWords, useImportWords } from './wording';

const EXPORTS = {
  workers: consoleApi.exportWorkers,
  sites: consoleApi.exportSites,
  postings: consoleApi.exportPostings,
};

function comingYear(): DateRange {
  const from = japanDate(new Date());
  return { from, to: plusMonths(from, 12) };
}

/** Import and Export, for a page's heading. */
export function SheetButtons({ kind }: { kind: SheetKind }): ReactElement {
  const [importing, t] = [useImportWords(), useExportWords()];
  const [open, setOpen] = useState<'import' | 'export' | null>(null);
  const close = (): void => setOpen(null);
  const hasDates = kind === 'postings';

  return (
    <>
      <Button onClick={() => setOpen('export')}>{t('export')}</Button>
      <Button onClick={() => setOpen('import')}>{importing('import')}</Button>
      {open === 'import' && <ImportDialog kind={kind} onClose={close} />}
      {open === 'export' && (
        <ExportDialog
          title={t(`${kind}Title`)}
          description={t(`${kind}About`)}
          route={EXPORTS[kind]}
          initial={{ ...(hasDates && comingYear()) }}
          onClose={close}
        >
          {(form) => hasDates && <PeriodFields form={form} />}
        </ExportDialog>
      )}
    </>
  );
}
