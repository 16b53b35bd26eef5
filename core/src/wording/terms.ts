import type { Terms } from '../entities/job';
import type { Language } from '../enums';
import { changedTopics, type TermTopic } from '../rules/terms';
import { formatMinutes, formatShift, formatYen } from './format';
import type { Phrase } from './phrase';

interface TopicWording extends Phrase {
  read: (terms: Terms, language: Language) => string | null;
}

const TOPICS: Record<TermTopic, TopicWording> = {
  shift: { en: 'Date and time', ja: '勤務日時', read: formatShift },
  break: {
    en: 'Break',
    ja: '休憩',
    read: ({ breakMinutes }, language) =>
      breakMinutes > 0 ? formatMinutes(breakMinutes, language) : null,
  },
  meetingTime: { en: 'Meeting time', ja: '集合時刻', read: (terms) => terms.meetingTime },
  wage: { en: 'Hourly wage', ja: '時給', read: (terms) => formatYen(terms.hourlyWage) },
  allowance: {
    en: 'Travel allowance',
    ja: '交通費',
    read: (terms) => formatYen(terms.travelAllowance),
  },
  site: { en: 'Site', ja: '勤務地', read: (terms) => terms.siteName },
  address: { en: 'Address', ja: '住所', read: (terms) => terms.address },
  pin: {
    en: 'Map position',
    ja: '地図上の位置',
    read: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  },
  meetingPoint: { en: 'Meeting point', ja: '集合場所', read: (terms) => terms.meetingPoint },
  title: { en: 'Title', ja: '案件名', read: (terms) => terms.title },
  dressCode: { en: 'Dress code', ja: '服装', read: (terms) => terms.dressCode },
  bring: { en: 'Items to bring', ja: '持ち物', read: (terms) => terms.bring },
  description: { en: 'Description', ja: '仕事内容', read: (terms) => terms.description },
};

const NONE: Phrase = { en: 'None', ja: 'なし' };

export function topicLabel(topic: TermTopic, language: Language): string {
  return TOPICS[topic][language];
}

export function topicValue(topic: TermTopic, terms: Terms, language: Language): string {
  return TOPICS[topic].read(terms, language) || NONE[language];
}

export interface WordedChange {
  topic: TermTopic;
  label: string;
  before: string;
  after: string;
}

export function wordChanges(before: Terms, after: Terms, language: Language): WordedChange[] {
  return changedTopics(before, after).map((topic) => ({
    topic,
    label: topicLabel(topic, language),
    before: topicValue(topic, before, language),
    after: topicValue(topic, after, language),
  }));
}
