import { estimatedPay } from '@hitohi/core/rules/pay';
import { slotsLeft, statusBySlots } from '@hitohi/core/rules/posting';
import { standingOf } from '@hitohi/core/rules/standing';
import { formatYen } from '@hitohi/core/wording/format';
import { CATEGORY_LABELS, JOB_STATUS_LABELS, STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Columns } from '../../components/Columns';
import { FigureCard } from '../../components/Figure';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Posting } from '../../hooks/search/usePosting';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/language';
import { isNearlyFull } from '../search/slots';

export function JobHeadline({ job, application }: Posting): ReactElement {
  const { t } = useTranslation('jobDetail');
  const language = useLanguage();
  const now = useNow();
  const status = statusBySlots(job);
  const standing = application && STANDING_LABELS[standingOf({ ...application, job }, now)];
  return (
    <>
      <Row wrap>
        <Badge label={CATEGORY_LABELS[job.category][language]} />
        {status === 'open' ? (
          <Badge
            label={t('slots', { left: slotsLeft(job), count: job.slotsTotal })}
            tone={isNearlyFull(job) ? 'orange' : 'slate'}
          />
        ) : (
          <Badge
            label={JOB_STATUS_LABELS[status][language]}
            tone={JOB_STATUS_LABELS[status].tone}
          />
        )}
        {standing && <Badge label={standing[language]} tone={standing.tone} />}
      </Row>
      <Text heading size="title">
        {job.title}
      </Text>
      <Columns>
        <FigureCard accent value={formatYen(estimatedPay(job))} label={t('estimatedTotal')} />
        <FigureCard value={formatYen(job.hourlyWage)} label={t('perHour')} />
      </Columns>
    </>
  );
}
