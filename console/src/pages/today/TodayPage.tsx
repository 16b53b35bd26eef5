import { consoleApi } from '@hitohi/core/contract/console';
import { BOARD_GROUPS } from '@hitohi/core/contract/console/today';
import { japanDate } from '@hitohi/core/time/japan';
import { formatDate } from '@hitohi/core/wording/format';
import { CalendarCheck } from 'lucide-react';
import { type ReactElement, useEffect, useState } from 'react';
import { DateFilter } from '../../components/DateFilter';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { Select } from '../../components/Select';
import { Paged } from '../../components/States';
import { refresh } from '../../data/api';
import { usePages } from '../../data/usePages';
import { useRead } from '../../data/useRead';
import { useDateFilter } from '../../hooks/useDateFilter';
import { useChoiceFilter, useFilter } from '../../hooks/useFilter';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { OpenTimesheet } from '../reports/OpenTimesheet';
import { Board } from './Board';
import { DayTotals } from './DayTotals';
import { FirstSteps } from './FirstSteps';
import { useWords } from './wording';

/** Someone becomes overdue by the clock alone, which sends no live signal. */
const REFRESH_EVERY_MS = 15_000;

export function TodayPage(): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const language = useLanguage();
  const [date, setDate] = useDateFilter();
  const [q, setQ] = useFilter('q');
  const [group, setGroup] = useChoiceFilter('group', BOARD_GROUPS);
  const figures = useRead(consoleApi.getDayFigures, { date }).data;
  const pages = usePages(consoleApi.listBoard, { date, q, group });
  useEffect(() => {
    const timer = setInterval(() => void refresh(), REFRESH_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  const [openedOn] = useState(() => japanDate(new Date()));
  const today = figures?.isToday ? figures.date : openedOn;
  const shown = date || today;
  const isToday = !date || figures?.isToday === true;
  const day = formatDate(shown, language);
  const groups = BOARD_GROUPS.map((value) => ({ value, label: t(value) }));
  const filters = (
    <>
      <SearchBox label={common('searchHires')} value={q} onChange={setQ} />
      <Select aria-label={common('show')} options={groups} value={group} onChange={setGroup} />
    </>
  );

  return (
    <Page
      title={isToday ? t('title') : t('otherDay', { date: day })}
      subtitle={`${isToday ? day : formatDate(shown, language, 'full')} · ${t('subtitle')}`}
      filters={filters}
      actions={<DateFilter value={date} today={today} onChange={setDate} />}
    >
      {figures?.hired === 0 && <FirstSteps />}
      <DayTotals figures={figures} />
      <Paged
        pages={pages}
        empty={t(q || group !== 'everyone' ? 'noMatch' : 'nobody')}
        emptyIcon={CalendarCheck}
      >
        {(rows) => <Board date={figures?.date ?? shown} rows={rows} />}
      </Paged>
      <OpenTimesheet />
    </Page>
  );
}
