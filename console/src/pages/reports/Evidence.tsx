import type { ReportVersion, Tap, Timesheet } from '@hitohi/core/contract/console/reports';
import { isClockWrong } from '@hitohi/core/rules/phoneClock';
import { formatDuration, formatMoment } from '@hitohi/core/wording/format';
import { STEP_LABELS } from '@hitohi/core/wording/labels';
import { formatWorkedTimes } from '@hitohi/core/wording/worked';
import type { ReactElement } from 'react';
import { TwoLines } from '../../components/Table';
import { useLanguage } from '../../i18n/language';
import { TrueTime } from './TimeCells';
import { useWords } from './wording';

interface RecordListProps {
  title: string;
  empty: string;
  children: ReactElement[];
}

function RecordList({ title, empty, children }: RecordListProps): ReactElement {
  return (
    <section>
      <h3 className="border-b pb-1.5 text-caption font-bold">{title}</h3>
      <ol aria-label={title} className="divide-y *:py-2">
        {children.length > 0 ? children : <li className="text-muted">{empty}</li>}
      </ol>
    </section>
  );
}

function TapLine({ tap }: { tap: Tap }): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const waitedForSignal = isClockWrong(tap.trueAt ?? tap.at, tap.receivedAt);
  const received = t('receivedAt', { time: formatMoment(tap.receivedAt, language) });
  return (
    <li className="flex justify-between gap-x-3 max-xs:flex-col">
      <span>
        <TwoLines caption={tap.minutes !== null && formatDuration(tap.minutes, language)}>
          {STEP_LABELS[tap.step][language]}
        </TwoLines>
      </span>
      <span className="xs:text-end">
        <TwoLines caption={waitedForSignal && received}>
          {formatMoment(tap.at, language)}
          <TrueTime tap={tap} />
        </TwoLines>
      </span>
    </li>
  );
}

interface EvidenceProps {
  sheet: Timesheet;
  versions: ReportVersion[];
}

/** Every tap, and every version of the report. */
export function Evidence({ sheet, versions }: EvidenceProps): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const authorOf = ({ author, coordinatorName }: ReportVersion): string =>
    author === 'worker' ? sheet.worker.displayName : (coordinatorName ?? t('byTool'));
  return (
    <div className="grid gap-x-6 gap-y-4 sm:grid-cols-2">
      <RecordList title={t('taps')} empty={t('noTaps')}>
        {sheet.taps.map((tap) => (
          <TapLine key={tap.step + tap.at} tap={tap} />
        ))}
      </RecordList>
      <RecordList title={t('versions')} empty={t('noVersions')}>
        {versions.map((version, place) => (
          <li key={place}>
            <TwoLines
              caption={`${authorOf(version)} · ${formatMoment(version.receivedAt, language)}`}
            >
              {formatWorkedTimes(version, language)}
            </TwoLines>
            {version.comment && <p className="quote">{version.comment}</p>}
          </li>
        ))}
      </RecordList>
    </div>
  );
}
