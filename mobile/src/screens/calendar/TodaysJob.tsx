import type { Application } from '@hitohi/core/entities/application';
import { dayMarkOf } from '@hitohi/core/rules/calendar';
import { shiftSpan } from '@hitohi/core/rules/shift';
import { arrivalOpensAt } from '@hitohi/core/rules/steps';
import { SPACE } from '@hitohi/core/theme';
import { japanDate } from '@hitohi/core/time/japan';
import { formatHours } from '@hitohi/core/wording/format';
import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GROWTH_IN, GrowthLimit } from '../../components/growth';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { latestPerJob } from '../../data/applications/applications';
import { useApplications } from '../../hooks/applications/useApplications';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/language';
import type { Navigation } from '../../navigation/params';
import { useToneStyles } from '../../theme';

const HOURS_AFTER_END = 2;

/** A shift that runs past midnight, or opens before it, is today's on both dates. */
function isTodays(application: Application, now: Date): boolean {
  const { job } = application;
  const mark = dayMarkOf(application, now);
  if (mark === 'report_pending') return now < addHours(shiftSpan(job).end, HOURS_AFTER_END);
  const isDue = job.workDate === japanDate(now) || now >= arrivalOpensAt(job);
  return isDue && mark === 'hired';
}

function takesTaps({ job }: Application, now: Date): boolean {
  return now >= arrivalOpensAt(job) && now <= shiftSpan(job).end;
}

/** A strip under the header that leads to the next tap, or to the report. */
export function TodaysJob(): ReactElement | null {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation<Navigation>();
  const language = useLanguage();
  const tones = useToneStyles();
  const now = useNow();
  const todays = latestPerJob(useApplications().data ?? []).filter((one) => isTodays(one, now));
  // A shift that takes taps now comes before an earlier one that only awaits its report.
  const job = (todays.find((one) => takesTaps(one, now)) ?? todays[0])?.job;
  if (!job) return null;
  return (
    <GrowthLimit value={GROWTH_IN.tools}>
      <Tappable
        style={[styles.strip, tones.emerald]}
        onPress={() => navigation.navigate('MyJob', { jobId: job.id })}
      >
        <Row>
          <Text grow bold size="caption" ink="emerald">
            {t('todaysJob', { hours: formatHours(job, language) })}
          </Text>
          <Icon name="chevron-forward" ink="emerald" />
        </Row>
      </Tappable>
    </GrowthLimit>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderBottomWidth: 1 },
});
