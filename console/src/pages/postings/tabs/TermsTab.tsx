import { consoleApi } from '@hitohi/core/contract/console';
import type { PostingFile } from '@hitohi/core/contract/console/postings';
import { formatDuration, formatYen } from '@hitohi/core/wording/format';
import { topicLabel, topicValue } from '@hitohi/core/wording/terms';
import type { ReactElement } from 'react';
import { wordValue } from '../../../components/audit/fieldWording';
import { Banner } from '../../../components/Banner';
import { Fact, Facts } from '../../../components/Facts';
import { Paged } from '../../../components/States';
import { usePages } from '../../../data/usePages';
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

/** More would push the other terms off the screen, so they start folded. */
const FEW_WAGES = 5;

function KeptWages({ id }: { id: string }): ReactElement {
  const t = useWords();
  return (
    <Paged pages={usePages(consoleApi.listHires, { id, group: 'betterPaid' })} empty={t('noHires')}>
      {(hires) =>
        hires.map(({ worker, hourlyWage }) => (
          <p key={worker.id} className="text-caption text-muted">
            {t('keepsWage', { name: worker.displayName, wage: formatYen(hourlyWage) })}
          </p>
        ))
      }
    </Paged>
  );
}

function CurrentTerms(file: PostingFile): ReactElement {
  const { posting, hires } = file;
  const t = useWords();
  const outside = usePostingWords()('outside');
  const labelOf = useFieldLabels();
  const language = useLanguage();
  return (
    <Facts>
      <Fact label={topicLabel('shift', language)}>{wordShift(posting, language)}</Fact>
      <Fact label={topicLabel('break', language)}>
        {formatDuration(posting.breakMinutes, language)}
      </Fact>
      <Fact label={labelOf('hourlyWage')}>
        {formatYen(posting.hourlyWage)}
        {hires.betterPaid > 0 && (
          <details open={hires.betterPaid <= FEW_WAGES}>
            <summary>{t('keptWages', { count: hires.betterPaid })}</summary>
            <KeptWages id={posting.id} />
          </details>
        )}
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

function Unacknowledged({ id }: { id: string }): ReactElement {
  const t = useWords();
  return (
    <HiresTable
      label={t('notAcknowledged')}
      hires={usePages(consoleApi.listHires, { id, group: 'unacknowledged' })}
      about={{
        heading: t('notAcknowledged'),
        wraps: true,
        cell: ({ unacknowledged }) => <Changes changes={unacknowledged} />,
      }}
    />
  );
}

export function TermsTab({ posting, hires }: PostingFile): ReactElement {
  const t = useWords();
  const isAllSeen = hires.unacknowledged === 0 && hires.unreported > 0 && !posting.nonsense;
  return (
    <>
      {hires.unacknowledged > 0 && <Unacknowledged id={posting.id} />}
      {isAllSeen && <Banner tone="emerald">{t('allAcknowledged')}</Banner>}
      <CurrentTerms posting={posting} hires={hires} />
    </>
  );
}
