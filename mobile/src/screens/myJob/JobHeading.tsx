import { standingOf } from '@hitohi/core/rules/standing';
import { daysFrom } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { formatDate, formatHours } from '@hitohi/core/wording/format';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import type { JobNowProps } from './props';

export function JobHeading({ application, now }: JobNowProps): ReactElement {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  const { job } = application;
  const standing = STANDING_LABELS[standingOf(application, now)];
  const nearDay = [t('today'), t('tomorrow')][daysFrom(japanDate(now), job.workDate)];
  const day = nearDay ?? formatDate(job.workDate, language);
  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="between">
        <Text heading size="title">
          {job.title}
        </Text>
        <Badge label={standing[language]} tone={standing.tone} />
      </Row>
      <Text ink="muted">{`${day} · ${formatHours(job, language)}\n${job.siteName}`}</Text>
    </Stack>
  );
}
