import type { Application } from '@hitohi/core/entities/application';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { japanTime } from '@hitohi/core/time/japan';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';

/** Sooner is only the walk to the lockers, and later is a report made at home. */
const OVERTIME_MINUTES = { least: 10, most: 120 };

interface Props {
  application: Application;
  times: WorkedTimes;
  now: Date;
  /** The typed end has not come yet. */
  endsLater: boolean;
  onUse: (field: 'actualStart' | 'actualEnd', time: string) => void;
}

/** The form starts from the schedule, so it says where the Arrived tap or the clock disagrees. */
export function TimeHints({
  application: { arrivedAt, report },
  times,
  now,
  endsLater,
  onUse,
}: Props): ReactElement {
  const { t } = useTranslation('workReport');
  const cameLate = arrivedAt !== null && differenceInMinutes(arrivedAt, times.actualStart) > 0;
  const over = differenceInMinutes(now, times.actualEnd);
  const stayedOn = !report && over >= OVERTIME_MINUTES.least && over <= OVERTIME_MINUTES.most;

  const hint = (
    field: 'actualStart' | 'actualEnd',
    words: 'cameLate' | 'notOver' | 'stayedOn',
    time: string,
  ): ReactElement => (
    <SplitRow
      end={
        <Chip
          icon="time-outline"
          label={t(field === 'actualEnd' ? 'now' : 'startThen')}
          onPress={() => onUse(field, time)}
        />
      }
    >
      <Text size="caption" ink="muted">
        {t(words, { time })}
      </Text>
    </SplitRow>
  );
  return (
    <>
      {cameLate && hint('actualStart', 'cameLate', japanTime(arrivedAt))}
      {endsLater && hint('actualEnd', 'notOver', japanTime(now))}
      {stayedOn && hint('actualEnd', 'stayedOn', japanTime(now))}
    </>
  );
}
