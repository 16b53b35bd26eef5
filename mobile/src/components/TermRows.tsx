import type { Terms } from '@hitohi/core/entities/job';
import type { TermTopic } from '@hitohi/core/rules/terms';
import { topicLabel, topicValue } from '@hitohi/core/wording/terms';
import type { ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import { FactRow } from './FactRow';
import type { IconName } from './Icon';

const ICONS: Record<TermTopic, IconName> = {
  title: 'briefcase-outline',
  shift: 'calendar-outline',
  break: 'cafe-outline',
  wage: 'cash-outline',
  allowance: 'train-outline',
  site: 'business-outline',
  address: 'location-outline',
  pin: 'map-outline',
  meetingTime: 'time-outline',
  meetingPoint: 'flag-outline',
  dressCode: 'shirt-outline',
  bring: 'bag-outline',
  description: 'document-text-outline',
};

interface Props {
  terms: Terms;
  topics: readonly TermTopic[];
}

/** A term that the agency left blank gets no row. */
function isWorthARow(topic: TermTopic, terms: Terms): boolean {
  const { breakMinutes, travelAllowance } = terms;
  const given: Partial<Record<TermTopic, unknown>> = {
    ...terms,
    break: breakMinutes,
    allowance: travelAllowance,
  };
  return !(topic in given) || Boolean(given[topic]);
}

export function TermRows({ terms, topics }: Props): ReactNode {
  const language = useLanguage();
  return topics
    .filter((topic) => isWorthARow(topic, terms))
    .map((topic) => (
      <FactRow
        key={topic}
        icon={ICONS[topic]}
        label={topicLabel(topic, language)}
        value={topicValue(topic, terms, language)}
        isTime={topic === 'shift' || topic === 'break'}
      />
    ));
}
