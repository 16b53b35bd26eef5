import type { DayFigures } from '@hitohi/core/contract/console/today';
import { formatCount } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { Figure, Figures } from '../../components/Figures';
import { useWords } from './wording';

export function DayTotals({ figures }: { figures: DayFigures | undefined }): ReactElement {
  const t = useWords();
  const count = (name: Exclude<keyof DayFigures, 'date' | 'isToday'>): string =>
    figures ? formatCount(figures[name]) : '–';
  return (
    <Figures>
      <Figure
        label={t(figures?.isToday === false ? 'hired' : 'hiredToday')}
        value={count('hired')}
      />
      <Figure label={t('arrived')} value={count('arrived')} />
      <Figure label={t('running_late')} value={count('runningLate')} />
      <Figure
        label={t('no_report')}
        value={count('noReport')}
        alarming={Boolean(figures?.noReport)}
      />
      <Figure
        label={t('unfilled')}
        value={count('unfilled')}
        to={figures?.unfilled ? `/postings?group=open&date=${figures.date}` : undefined}
      />
    </Figures>
  );
}
