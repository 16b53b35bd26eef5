import { estimatedPay } from '@hitohi/core/rules/pay';
import { formatMoment, formatYen } from '@hitohi/core/wording/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Stack } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { TermRows } from '../../components/TermRows';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import type { JobProps } from './props';

const TIME_AND_PAY = ['shift', 'break', 'wage'] as const;
const PLACE = ['site', 'address', 'meetingTime', 'meetingPoint'] as const;
const WORK = ['dressCode', 'bring', 'description'] as const;
const ALL = [...TIME_AND_PAY, 'allowance', ...PLACE, ...WORK] as const;

/** The terms as they are now. Those at the moment of hire open from here, also offline. */
export function JobTerms({ application }: JobProps): ReactElement {
  const { t } = useTranslation(['myJob', 'jobDetail']);
  const language = useLanguage();
  const [showingAgreed, setShowingAgreed] = useState(false);
  const { job, status, message, agreedTerms, decidedAt } = application;
  const isHired = status === 'hired';
  // A reported shift has its pay under Hours and pay, and a hire its place under Pre-work details.
  const total = application.report ? null : formatYen(estimatedPay(job));
  const rest = isHired ? WORK : [...PLACE, ...WORK];

  return (
    <Card title={t('terms')}>
      <TermRows terms={job} topics={TIME_AND_PAY} />
      <FactRow icon="wallet-outline" label={t('jobDetail:estimatedTotal')} value={total} />
      <TermRows terms={job} topics={['allowance', ...rest]} />
      <FactRow icon="chatbubble-outline" label={t('yourMessage')} value={message} />
      {agreedTerms && (
        <>
          <Button
            kind="secondary"
            label={t('agreedTerms')}
            onPress={() => setShowingAgreed(true)}
          />
          <Sheet
            visible={showingAgreed}
            title={t('agreedTerms')}
            onClose={() => setShowingAgreed(false)}
          >
            <Stack gap="none">
              <Text bold>{agreedTerms.title}</Text>
              {isHired && decidedAt !== null && (
                <Text size="caption" ink="muted">
                  {t('agreedAt', { moment: formatMoment(decidedAt, language) })}
                </Text>
              )}
            </Stack>
            <TermRows terms={agreedTerms} topics={ALL} />
          </Sheet>
        </>
      )}
    </Card>
  );
}
