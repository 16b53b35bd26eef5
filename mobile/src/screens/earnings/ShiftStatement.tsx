import type { WorkedTimes, WorkReport } from '@hitohi/core/entities/report';
import type { ShiftEarnings } from '@hitohi/core/rules/earnings';
import { sameTimes, workedMinutes } from '@hitohi/core/rules/report';
import { formatDuration, formatYen } from '@hitohi/core/wording/format';
import { formatWorkedHours } from '@hitohi/core/wording/worked';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { isReport, isUnsent } from '../../data/reports/queueItem';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import { useLanguage } from '../../i18n/language';

const REVIEW_TONES = {
  unsent: 'orange',
  waiting: 'slate',
  approved: 'emerald',
  amended: 'orange',
} as const;

function reviewOf(report: WorkReport): keyof typeof REVIEW_TONES {
  if (!report.approval) return 'waiting';
  return sameTimes(report, report.approval) ? 'approved' : 'amended';
}

function TimesRow({ label, times }: { label: string; times: WorkedTimes }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <AmountRow
      label={label}
      detail={`${formatWorkedHours(times, language)} · ${t('break', { count: times.breakMinutes })}`}
      amount={formatDuration(workedMinutes(times), language)}
    />
  );
}

interface Props {
  title: string;
  subtitle?: string;
  shift: ShiftEarnings;
  onPress?: () => void;
}

/** What was reported for a shift, what the agency approved, and what it comes to. */
export function ShiftStatement({ title, subtitle, shift, onPress }: Props): ReactElement {
  const { t } = useTranslation('earnings');
  const { report, earned } = shift;
  const isQueued = useReportQueue().items.some(
    (item) => item.applicationId === report.applicationId && isReport(item) && isUnsent(item),
  );
  const review = isQueued ? 'unsent' : reviewOf(report);
  const reason = report.approval?.reason ?? null;
  return (
    <Card gap="sm" onPress={onPress}>
      <SplitRow align="start" end={<Badge label={t(review)} tone={REVIEW_TONES[review]} />}>
        <Text bold>{title}</Text>
        {subtitle !== undefined && (
          <Text size="caption" ink="muted">
            {subtitle}
          </Text>
        )}
      </SplitRow>
      <TimesRow
        label={t(review === 'approved' ? 'approvedAsReported' : 'reported')}
        times={report}
      />
      {review === 'amended' && report.approval && (
        <TimesRow label={t('approvedTimes')} times={report.approval} />
      )}
      {reason !== null && (
        <Text size="caption" ink="orange">
          {t('amendedBecause', { reason })}
        </Text>
      )}
      <Divider />
      {!earned && (
        <Text size="caption" ink="muted">
          {t('underReview')}
        </Text>
      )}
      {earned && (
        <AmountRow
          label={t('estimatedPay')}
          detail={
            earned.waitingPay > 0
              ? t('onceApproved', { amount: formatYen(earned.waitingPay) })
              : null
          }
          amount={formatYen(earned.pay)}
        />
      )}
      {earned && earned.allowance > 0 && (
        <AmountRow label={t('allowance')} amount={formatYen(earned.allowance)} />
      )}
    </Card>
  );
}
