import type { Notice, PushData } from '@hitohi/core/entities/notice';
import { formatMoment } from '@hitohi/core/wording/format';
import { NOTICE_TYPE_LABELS } from '@hitohi/core/wording/labels';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { useCramped } from '../../components/growth';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Layout';
import { NOTICE_LOOKS } from '../../components/noticeLooks';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import { wordAge } from './wordAge';

/** Pre-work details can be long, and My job shows them whole. */
const PREVIEW_LINES = 2;

interface Props {
  notice: Notice;
  now: Date;
  onOpen: (notice: PushData) => void;
}

export const NoticeRow = memo(function NoticeRow({ notice, now, onOpen }: Props): ReactElement {
  const { id, type, jobId, title, body, createdAt } = notice;
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const cramped = useCramped();
  const unread = notice.readAt === null;
  // Bold type and an icon say nothing to a screen reader.
  const spoken = new Set([
    unread && t('unread'),
    type !== 'other' && NOTICE_TYPE_LABELS[type][language],
    title,
    body,
    formatMoment(createdAt, language),
  ]);
  const age = (
    <Text size="caption" ink="muted">
      {wordAge(createdAt, now, language)}
    </Text>
  );

  return (
    <Card
      padding="row"
      plain={!unread}
      spoken={[...spoken].filter(Boolean).join(', ')}
      onPress={() => onOpen({ noticeId: id, type, jobId })}
    >
      <Row align="start" gap="md">
        <IconTile {...NOTICE_LOOKS[type]} />
        <Stack grow gap="none">
          <SplitRow align="baseline" end={!cramped && age}>
            <Text bold={unread}>{title}</Text>
          </SplitRow>
          <Text
            bold={unread}
            ink="muted"
            numberOfLines={type === 'pre_work_details' ? PREVIEW_LINES : undefined}
          >
            {body}
          </Text>
          {cramped && age}
        </Stack>
      </Row>
    </Card>
  );
});
