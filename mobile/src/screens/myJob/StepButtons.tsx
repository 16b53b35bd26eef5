import { arrivalOpensAt, objectToFinishing, objectToStep } from '@hitohi/core/rules/steps';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { formatDate } from '@hitohi/core/wording/format';
import { STEP_LABELS } from '@hitohi/core/wording/labels';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { useCramped, useGrowth } from '../../components/growth';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import { useLanguage } from '../../i18n/language';
import type { JobNowProps, ReportingProps } from './props';

const TAPS = ['arrived', 'break_start', 'break_end'] as const;

/** Where the next button takes the last one's place, a double tap must not press them both. */
const DOUBLE_TAP_MS = 1000;

/** Holds the longest word. With large text the row wraps, so that no word has to. */
const LEAST_WIDTH = 72;

/** Wider for a longer label, since equal thirds would put "Started break" on two lines. */
function roomFor(label: string, growth: number): ViewStyle {
  return { flex: label.length + 6, minWidth: LEAST_WIDTH * growth };
}

/** Says when the next button that is waiting for the clock can be tapped. */
function NextOpening({ application, now }: JobNowProps): ReactElement | null {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  if (!objectToFinishing(application, now)) return null;

  const arrival = arrivalOpensAt(application.job);
  const date = japanDate(arrival);
  const arrivalOpens = t(date === japanDate(now) ? 'arrivalOpens' : 'arrivalOpensOn', {
    time: japanTime(arrival),
    date: formatDate(date, language),
  });
  return (
    <Text size="caption" ink="muted" align="center">
      {now < arrival ? arrivalOpens : t('finishOpens', { time: application.job.startTime })}
    </Text>
  );
}

export function StepButtons({ application, now, onReport }: ReportingProps): ReactElement {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  const growth = useGrowth();
  const cramped = useCramped();
  const lastTapAt = useRef(-Infinity);
  const { add } = useReportQueue();
  if (application.report) {
    return (
      <Button
        kind="secondary"
        icon="create-outline"
        label={t('correctReport')}
        onPress={onReport}
      />
    );
  }

  const open = TAPS.filter((step) => !objectToStep(application, step, now));
  // A break is optional, so starting one is never the main action.
  const main = open.find((step) => step !== 'break_start');
  const canFinish = !objectToFinishing(application, now);
  // Under large text all four buttons would fill the screen, so only those that work are drawn.
  const drawn = cramped ? open : TAPS;

  function tap(step: (typeof TAPS)[number], at: number): void {
    if (cramped && at - lastTapAt.current < DOUBLE_TAP_MS) return;
    lastTapAt.current = at;
    void add(application.id, { step, minutes: null });
  }

  return (
    <>
      <NextOpening application={application} now={now} />
      {drawn.length > 0 && (
        <Row wrap align="stretch">
          {drawn.map((step) => (
            <Row key={step} align="stretch" style={roomFor(STEP_LABELS[step][language], growth)}>
              <Button
                grow
                kind={step === main ? 'primary' : 'secondary'}
                label={STEP_LABELS[step][language]}
                disabled={!open.includes(step)}
                onPress={() => tap(step, performance.now())}
              />
            </Row>
          ))}
        </Row>
      )}
      {(canFinish || !cramped) && (
        <Button
          kind={main ? 'secondary' : 'primary'}
          label={t('finished')}
          disabled={!canFinish}
          onPress={onReport}
        />
      )}
    </>
  );
}
