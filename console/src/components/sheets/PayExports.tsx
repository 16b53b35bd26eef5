import { consoleApi } from '@hitohi/core/contract/console';
import { PAY_STATUSES } from '@hitohi/core/enums';
import { type DateRange, isRealDate, monthOf, plusMonths } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { formatCount, formatMoment } from '@hitohi/core/wording/format';
import { PAY_STATUS_LABELS } from '@hitohi/core/wording/labels';
import { useStore } from '@tanstack/react-form';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { useRead } from '../../data/useRead';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Figure, Figures } from '../Figures';
import { SelectField } from '../form/fields';
import { ExportDialog, type ExportForm, PeriodFields } from './ExportDialog';
import { useExportWords } from './wording';

const STANDINGS = ['approved', 'unapproved', 'unreported'] as const;

const lastMonth = (): DateRange => monthOf(plusMonths(japanDate(new Date()), -1));

/** How many of the period's shifts are ready to be paid. */
function Readiness({ form }: { form: ExportForm }): ReactElement {
  const t = useExportWords();
  const { from = '', to = '' } = useStore(form.store, (state) => state.values);
  const { data } = useRead(
    consoleApi.countPayrollShifts,
    [from, to].every(isRealDate) ? { from, to } : null,
  );
  return (
    <>
      <Figures>
        {STANDINGS.map((standing) => (
          <Figure
            key={standing}
            label={t(standing)}
            value={data ? formatCount(data[standing]) : '–'}
            alarming={standing !== 'approved' && Boolean(data?.[standing])}
          />
        ))}
      </Figures>
      {data && data.unapproved + data.unreported > 0 && (
        <Banner tone="orange">
          {t('outstanding')}{' '}
          <Link to="/reports" className="whitespace-nowrap underline">
            {t('openReports')}
          </Link>
        </Banner>
      )}
    </>
  );
}

/** The oldest requests are on the first page, so one from an earlier run is found there. */
function AlreadyExported({ form }: { form: ExportForm }): ReactNode {
  const t = useExportWords();
  const language = useLanguage();
  const { status } = useStore(form.store, (state) => state.values);
  const { data } = useRead(consoleApi.listPayRequests, status === 'approved' ? { status } : null);
  const exportedAt = data?.items.find((request) => request.exportedAt)?.exportedAt;
  if (!exportedAt) return null;
  return (
    <Banner tone="orange">
      {t('alreadyExported', { moment: formatMoment(exportedAt, language) })}
    </Banner>
  );
}

export function PayExports(): ReactElement {
  const [t, common, language] = [useExportWords(), useCommonWords(), useLanguage()];
  const [open, setOpen] = useState<'bankRun' | 'payroll' | null>(null);
  const close = (): void => setOpen(null);
  const statuses = PAY_STATUSES.map((value) => ({
    value,
    label: PAY_STATUS_LABELS[value][language],
  }));

  return (
    <>
      <Button onClick={() => setOpen('bankRun')}>{t('bankRun')}</Button>
      <Button onClick={() => setOpen('payroll')}>{t('payroll')}</Button>
      {open === 'bankRun' && (
        <ExportDialog
          title={t('bankRun')}
          description={t('bankRunAbout')}
          route={consoleApi.exportPayRequests}
          initial={{ status: 'approved' }}
          onClose={close}
        >
          {(form) => (
            <>
              <SelectField form={form} name="status" label={common('status')} options={statuses} />
              <AlreadyExported form={form} />
            </>
          )}
        </ExportDialog>
      )}
      {open === 'payroll' && (
        <ExportDialog
          title={t('payroll')}
          description={t('payrollAbout')}
          route={consoleApi.exportPayroll}
          initial={{ ...lastMonth() }}
          onClose={close}
        >
          {(form) => (
            <>
              <PeriodFields form={form} />
              <Readiness form={form} />
            </>
          )}
        </ExportDialog>
      )}
    </>
  );
}
