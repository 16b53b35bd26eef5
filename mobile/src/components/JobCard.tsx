import type { JobSummary } from '@hitohi/core/entities/job';
import type { JobCategory } from '@hitohi/core/enums';
import type { ToneName } from '@hitohi/core/theme';
import { formatDate, formatHours, formatYen } from '@hitohi/core/wording/format';
import { CATEGORY_LABELS } from '@hitohi/core/wording/labels';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../i18n/language';
import { Badge } from './Badge';
import { Card } from './Card';
import { useCramped, useNarrow } from './growth';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

const CATEGORY_ICONS: Record<JobCategory, IconName> = {
  event_staff: 'megaphone',
  promo_distribution: 'gift',
  demonstrator: 'cafe',
  light_work: 'cube',
  office_work: 'desktop',
  other: 'briefcase',
};

type Shown = 'title' | 'category' | 'startTime' | 'endTime' | 'hourlyWage';

/** Every prop is a plain value, so that a row is redrawn only when what it shows has changed. */
interface Props extends Pick<JobSummary, Shown> {
  /** Handed back to `onOpen`, so that one callback serves a whole list. */
  id: string;
  onOpen: (id: string) => void;
  /** Left out where the list is under its date already. */
  date?: string;
  /** The distance or the site. */
  place?: string;
  badge?: string;
  badgeTone?: ToneName;
}

export const JobCard = memo(function JobCard(job: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const when = [job.date && formatDate(job.date, language), formatHours(job, language)];
  const what = [CATEGORY_LABELS[job.category][language], job.place];
  const hasRoomForTile = !useNarrow();
  const cramped = useCramped();
  const wage = (
    <Text bold ink="accent">
      {formatYen(job.hourlyWage)}
      <Text size="caption" ink="muted">
        {t('perHour')}
      </Text>
    </Text>
  );
  const badge = job.badge !== undefined && <Badge label={job.badge} tone={job.badgeTone} />;
  return (
    <Card padding="row" onPress={() => job.onOpen(job.id)}>
      <Row align="start" gap="md">
        {hasRoomForTile && <IconTile icon={CATEGORY_ICONS[job.category]} />}
        <Stack grow gap="none">
          <SplitRow align="start" end={wage}>
            <Text bold numberOfLines={3}>
              {job.title}
            </Text>
          </SplitRow>
          <Text>{when.filter(Boolean).join(' · ')}</Text>
          <Row wrap align="end" justify={cramped ? undefined : 'end'} style={styles.line}>
            <Text
              size="caption"
              ink="muted"
              numberOfLines={2}
              style={[styles.caption, cramped && styles.wholeLine]}
            >
              {what.filter(Boolean).join(' · ')}
            </Text>
            {badge}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  // As tall as a badge, which goes on a line of its own if it would leave the words less than this.
  caption: { flexGrow: 1, flexBasis: '48%', paddingVertical: 2 },
  wholeLine: { flexBasis: '100%' },
});
