import type { Application } from '@hitohi/core/entities/application';
import { reportedPay } from '@hitohi/core/rules/pay';
import { END_IN_FUTURE, objectToTimes, workedMinutes } from '@hitohi/core/rules/report';
import { tappedBreakMinutes } from '@hitohi/core/rules/steps';
import { readTime } from '@hitohi/core/text/typed';
import { japanDate } from '@hitohi/core/time/japan';
import { useStore } from '@tanstack/react-form';
import { min } from 'date-fns/min';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Columns } from '../../components/Columns';
import type { CheckedForm } from '../../components/form/useCheckedForm';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { timesSoFar, type TypedReport } from '../../data/reports/reportForm';
import { useNow } from '../../hooks/useNow';
import { WorkTotals } from '../earnings/WorkTotals';
import { TimeHints } from './TimeHints';

interface Props {
  form: CheckedForm<TypedReport>;
  application: Application;
}

/** Start, end and break, with what they add up to as they are typed. */
export function TimeFields({ form, application }: Props): ReactElement {
  const { t } = useTranslation('workReport');
  const { job, steps } = application;
  const now = useNow();
  const typed = useStore(form.store, (state) => state.values);
  const times = timesSoFar(job, typed);
  const problem = times && objectToTimes(job, times, now);
  const endsLater = problem?.code === END_IN_FUTURE.code;
  const sound = problem && !endsLater ? null : times;
  const tapped = tappedBreakMinutes(steps, min([times?.actualEnd ?? now, now]));

  const dayOf = (instant: string | undefined): string | undefined => {
    if (instant === undefined || japanDate(instant) === job.workDate) return undefined;
    return t(japanDate(instant) > job.workDate ? 'nextDay' : 'dayBefore');
  };

  const tidy = (name: 'actualStart' | 'actualEnd'): void => {
    const read = readTime(typed[name]);
    // `25:00` names its day, which tidying it would lose.
    if (read && !read.nextDay && read.time !== typed[name]) form.setFieldValue(name, read.time);
  };

  return (
    <>
      <Stack gap="xs">
        <Columns>
          {(['actualStart', 'actualEnd'] as const).map((name) => (
            <form.AppField key={name} name={name}>
              {(field) => (
                <field.Text
                  grow
                  selectTextOnFocus
                  autoCorrect={false}
                  inputMode="numeric"
                  label={t(name)}
                  hint={dayOf(times?.[name])}
                  onBlur={() => tidy(name)}
                />
              )}
            </form.AppField>
          ))}
        </Columns>
        <Text size="caption" ink="muted">
          {t('digitsAreEnough')}
        </Text>
      </Stack>
      {times && (
        <TimeHints
          application={application}
          times={times}
          now={now}
          endsLater={endsLater}
          onUse={(name, time) => form.setFieldValue(name, time)}
        />
      )}
      <form.AppField name="breakMinutes">
        {(field) => (
          <field.Text
            selectTextOnFocus
            inputMode="numeric"
            label={t('breakMinutes')}
            accessory={
              tapped > 0 && (
                <Chip
                  label={t('useTaps', { minutes: tapped })}
                  onPress={() => field.handleChange(String(tapped))}
                />
              )
            }
          />
        )}
      </form.AppField>
      <Card padding="row">
        <WorkTotals
          label={t('worked')}
          minutes={sound && workedMinutes(sound)}
          earned={sound && reportedPay(job, sound)}
        />
      </Card>
    </>
  );
}
