import { japanTime } from '@hitohi/core/time/japan';
import { formatDuration } from '@hitohi/core/wording/format';
import { STEP_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { TimelineEvent } from '../../data/reports/timeline';
import { useLanguage } from '../../i18n/language';

const LOOKS = {
  sent: { icon: 'checkmark-circle', tone: 'emerald' },
  unsent: { icon: 'time', tone: 'orange' },
  refused: { icon: 'close-circle', tone: 'red' },
} as const;

interface Props {
  event: TimelineEvent;
  onFix: () => void;
  onDismiss: (itemId: string) => void;
}

export function TimelineRow({
  event: { at, entry, queued },
  onFix,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  const waiting = queued?.refusal ? 'refused' : 'unsent';
  const delivery = queued ? waiting : 'sent';
  const { icon, tone } = LOOKS[delivery];
  const isTap = 'step' in entry;

  return (
    <Row testID={`timeline-${isTap ? entry.step : 'report'}`} align="start">
      <Icon name={icon} ink={tone} />
      <Stack grow gap="xs">
        <Row accessible wrap gap="xs" justify="between" accessibilityLiveRegion="polite">
          <Text>
            {isTap ? STEP_LABELS[entry.step][language] : t('finished')}{' '}
            <Text bold>{japanTime(isTap ? at : entry.actualEnd)}</Text>
          </Text>
          {queued ? (
            <Badge label={t(delivery)} tone={tone} />
          ) : (
            <Text size="caption" ink="muted">
              {t('sent')}
            </Text>
          )}
        </Row>
        {isTap && entry.minutes !== null && (
          <Text size="caption" ink="muted">
            {t('lateBy', { duration: formatDuration(entry.minutes, language) })}
          </Text>
        )}
        <FieldError message={queued?.refusal ?? (queued?.unsaved ? t('unsaved') : undefined)} />
        {queued && delivery === 'refused' && (
          <Row wrap>
            {!isTap && <Chip label={t('fixReport')} onPress={onFix} />}
            <Chip label={t('dismiss')} onPress={() => onDismiss(queued.id)} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}
