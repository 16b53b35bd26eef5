import { standingOf } from '@hitohi/core/rules/standing';
import { STEP_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { timelineOf } from '../../data/reports/timeline';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import { useLanguage } from '../../i18n/language';
import type { ReportingProps } from './props';
import { TimelineRow } from './TimelineRow';

function Ahead({ label }: { label: string }): ReactElement {
  return (
    <Row>
      <Icon name="ellipse-outline" />
      <Text ink="muted">{label}</Text>
    </Row>
  );
}

export function Timeline({ application, now, onReport }: ReportingProps): ReactElement | null {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  const { items, dismiss } = useReportQueue();
  const events = timelineOf(application, items);
  const isHired = application.status === 'hired';
  if (!isHired && events.length === 0) return null;

  return (
    <Card title={t('timeline')}>
      {events.map((event) => (
        <TimelineRow
          key={event.key}
          event={event}
          onFix={onReport}
          onDismiss={(id) => void dismiss(id)}
        />
      ))}
      {standingOf(application, now) === 'hired' && <Ahead label={STEP_LABELS.arrived[language]} />}
      {isHired && events.every(({ entry }) => 'step' in entry) && <Ahead label={t('finished')} />}
    </Card>
  );
}
