import type { PostingFile } from '@hitohi/core/contract/console/postings';
import { formatDuration, formatYen } from '@hitohi/core/wording/format';
import { topicLabel, topicValue } from '@hitohi/core/wording/terms';
import type { ReactElement } from 'react';
import { wordValue } from '../../../components/audit/fieldWording';
import { Banner } from '../../../components/Banner';
import { Fact, Facts } from '../../../components/Facts';
import { useFieldLabels } from '../../../i18n/fields';
import { useLanguage } from '../../../i18n/language';
import { wordShift } from '../../applications/postingSummary';
import { Changes } from '../Consequences';
import { countOutsideHires, OutsideHiresButton } from '../OutsideHiresButton';
import { useWords as usePostingWords } from '../wording';
import { HiresTable } from './HiresTable';
import { useWords } from './wording';

const PLAIN_FIELDS = [
  'travelAllowance',
  'meetingTime',
  'meetingPoint',
  'siteName',
  'address',
  'siteContact',
  'sitePhone',
  'category',
  'description',
  'dressCode',
  'bring',
  'code',
] as const;

function CurrentTerms(file: PostingFile): ReactElement {
  const { posting, hires } = file;
  const t = useWords();
  const outside = usePostingWords()('outside');
  const labelOf = useFieldLabels();
  const language = useLanguage();
  const betterPaid = hires.filter(({ hourlyWage }) => hourlyWage > posting.hourlyWage);
  return (
    <Facts>
      <Fact label={topicLabel('shift', language)}>{wordShift(posting, language)}</Fact>
      <Fact label={topicLabel('break', language)}>
        {formatDuration(posting.breakMinutes, language)}
      </Fact>
      <Fact label={labelOf('hourlyWage')}>
        {formatYen(posting.hourlyWage)}
        {betterPaid.map(({ id, worker, hourlyWage }) => (
          <p key={id} className="text-caption text-muted">
            {t('keepsWage', { name: worker.displayName, wage: formatYen(hourlyWage) })}
          </p>
        ))}
      </Fact>
      <Fact label={outside}>
        <div className="flex items-baseline justify-between gap-4">
          {countOutsideHires(file)}
          <OutsideHiresButton file={file} look="link">
            {t('changeCount')}
          </OutsideHiresButton>
        </div>
      </Fact>
      {PLAIN_FIELDS.map((name) => (
        <Fact key={name} label={labelOf(name)}>
          {posting[name] ? wordValue(name, posting[name], language) : null}
        </Fact>
      ))}
      <Fact label={topicLabel('pin', language)}>{topicValue('pin', posting, language)}</Fact>
    </Facts>
  );
}

export function TermsTab({ posting, hires }: PostingFile): ReactElement {
  const t = useWords();
  const behind = hires.filter(({ unacknowledged }) => unacknowledged.length > 0);
  const hasWorkAhead = hires.some(({ reportState }) => reportState !== 'completed');
  return (
    <>
      {behind.length > 0 ? (
        <HiresTable
          label={t('notAcknowledged')}
          hires={behind}
          about={{
            heading: t('notAcknowledged'),
            wraps: true,
            cell: ({ unacknowledged }) => <Changes changes={unacknowledged} />,
          }}
        />
      ) : (
        hasWorkAhead && !posting.nonsense && <Banner tone="emerald">{t('allAcknowledged')}</Banner>
      )}
      <CurrentTerms posting={posting} hires={hires} />
    </>
  );
}
