import { APPLICATION_STATUSES } from '@hitohi/core/enums';
import type { ReactElement } from 'react';
import { DateFilter } from '../../components/DateFilter';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { Tabs } from '../../components/Tabs';
import { useDateFilter } from '../../hooks/useDateFilter';
import { useFilter } from '../../hooks/useFilter';
import { useCommonWords } from '../../i18n/common';
import { Queue } from './Queue';
import { useWords } from './wording';

export function ApplicationsPage(): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const [q, setQ] = useFilter('q');
  const [date, setDate] = useDateFilter();
  const tabs = APPLICATION_STATUSES.map((status) => ({
    name: status,
    label: t(status),
    content: <Queue status={status} q={q} date={date} />,
  }));
  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle')}
      filters={<SearchBox label={common('searchHires')} value={q} onChange={setQ} />}
      actions={<DateFilter value={date} onChange={setDate} />}
    >
      <Tabs filter="status" tabs={tabs} />
    </Page>
  );
}
