import { REPORT_GROUPS } from '@hitohi/core/contract/console/reports';
import type { ReactElement } from 'react';
import { DateFilter } from '../../components/DateFilter';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { Tabs } from '../../components/Tabs';
import { useDateFilter } from '../../hooks/useDateFilter';
import { useFilter } from '../../hooks/useFilter';
import { useCommonWords } from '../../i18n/common';
import { ApproveUnflagged } from './ApproveUnflagged';
import { OpenTimesheet } from './OpenTimesheet';
import { ReportQueue } from './ReportQueue';
import { useWords } from './wording';

export function ReportsPage(): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const [date, setDate] = useDateFilter();
  const [q, setQ] = useFilter('q');
  const tabs = REPORT_GROUPS.map((group) => ({
    name: group,
    label: t(group),
    content: <ReportQueue group={group} date={date} q={q} />,
  }));
  const filters = (
    <>
      <SearchBox label={common('searchHires')} value={q} onChange={setQ} />
      <DateFilter value={date} onChange={setDate} />
    </>
  );
  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle')}
      filters={filters}
      actions={<ApproveUnflagged date={date} q={q} />}
    >
      <Tabs filter="group" tabs={tabs} />
      <OpenTimesheet />
    </Page>
  );
}
