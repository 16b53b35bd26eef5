import type { Application } from '@hitohi/core/entities/application';
import { minutesLeftOn } from '@hitohi/core/rules/workLimits';
import { formatDate, formatDuration } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useWorker } from '../../hooks/account/useWorker';
import { useLanguage } from '../../i18n/language';

interface Props {
  day: string;
  applications: readonly Application[];
}

export function HoursLeft({ day, applications }: Props): ReactElement | null {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const { hoursCap } = useWorker();
  if (hoursCap === null) return null;

  const minutes = minutesLeftOn(day, hoursCap, applications);
  const left = formatDuration(minutes, language);
  return (
    <Card plain padding="row">
      <Row align="start" gap="md">
        <IconTile icon="hourglass" tone={minutes === 0 ? 'orange' : undefined} />
        <Stack grow gap="none">
          <Text bold>{t('hoursLeft', { left, date: formatDate(day, language) })}</Text>
          <Text size="caption" ink="muted">
            {t('hoursCap', { hours: hoursCap })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
