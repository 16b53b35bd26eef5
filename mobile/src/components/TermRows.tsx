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

/** "None" is an answer for what to bring, but noise for an address or a meeting time. */
function isWorthARow(topic: TermTopic, terms: Terms): boolean {
  return topic === 'address' || topic === 'meetingTime' ? Boolean(terms[topic]) : true;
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
      />
    ));
}
