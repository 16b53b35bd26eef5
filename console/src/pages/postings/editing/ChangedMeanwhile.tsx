import { POSTING_FIELDS } from '@hitohi/core/contract/console/postingFields';
import type { Posting } from '@hitohi/core/contract/console/postings';
import type { ReactNode } from 'react';
import { nameField, wordValue } from '../../../components/audit/fieldWording';
import { Banner } from '../../../components/Banner';
import { useLanguage } from '../../../i18n/language';
import { useWords } from './wording';

export function ChangedMeanwhile({
  opened,
  latest,
}: Record<'opened' | 'latest', Posting>): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const changed = POSTING_FIELDS.filter((name) => opened[name] !== latest[name]);
  if (changed.length === 0) return null;
  return (
    <Banner tone="orange">
      {t('changedMeanwhile')}
      {changed.map((name) => (
        <p key={name} className="text-caption">
          <b className="mr-2">{nameField(name, language)}</b>{' '}
          {wordValue(name, opened[name], language)} → {wordValue(name, latest[name], language)}
        </p>
      ))}
    </Banner>
  );
}
