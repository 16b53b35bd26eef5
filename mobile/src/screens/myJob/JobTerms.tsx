import type { Terms } from '@hitohi/core/entities/job';
import type { TermTopic } from '@hitohi/core/rules/terms';
import { formatMoment } from '@hitohi/core/wording/format';
import { topicLabel, topicValue } from '@hitohi/core/wording/terms';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import type { IconName } from '../../components/Icon';
import { Stack } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import type { JobProps } from './props';

const LISTED: readonly (readonly [TermTopic, IconName])[] = [
  ['shift', 'calendar-outline'],
  ['break', 'cafe-outline'],
  ['wage', 'cash-outline'],
  ['allowance', 'train-outline'],
  ['site', 'business-outline'],
  ['address', 'location-outline'],
  ['meetingTime', 'time-outline'],
  ['meetingPoint', 'flag-outline'],
  ['dressCode', 'shirt-outline'],
  ['bring', 'bag-outline'],
  ['description', 'document-text-outline'],
];

/** Under Pre-work details already, for a worker who is hired. */
const WHERE_TO_MEET: readonly TermTopic[] = ['site', 'address', 'meetingTime', 'meetingPoint'];

function TermRows({
  terms,
  without = [],
}: {
  terms: Terms;
  without?: readonly TermTopic[];
}): ReactNode {
  const language = useLanguage();
  return LISTED.filter(([topic]) => !without.includes(topic)).map(([topic, icon]) => (
    <FactRow
      key={topic}
      icon={icon}
      label={topicLabel(topic, language)}
      value={topicValue(topic, terms, language)}
    />
  ));
}

/** The terms as they are now. Those at the moment of hire open from here, also offline. */
export function JobTerms({ application }: JobProps): ReactElement {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  const [showingAgreed, setShowingAgreed] = useState(false);
  const { job, status, message, agreedTerms, decidedAt } = application;
  const isHired = status === 'hired';

  return (
    <Card title={t('terms')}>
      <TermRows terms={job} without={isHired ? WHERE_TO_MEET : []} />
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
            <TermRows terms={agreedTerms} />
          </Sheet>
        </>
      )}
    </Card>
  );
}
