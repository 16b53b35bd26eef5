import { type ConsoleApi, consoleApi } from '@hitohi/core/contract/console';
import { type PostingRow, SEARCHED_PAST_DAYS } from '@hitohi/core/contract/console/postings';
import type { RawInput } from '@hitohi/core/contract/route';
import { JOB_STATUS_LABELS } from '@hitohi/core/wording/labels';
import { BriefcaseBusiness } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Badge, StatusBadge } from '../../components/Badge';
import { ListCard, ListCards } from '../../components/ListDetail';
import { Paged } from '../../components/States';
import { usePages } from '../../data/usePages';
import { useLanguage } from '../../i18n/language';
import { SlotsFilled, wordShift } from '../applications/postingSummary';
import { useWords } from './wording';

/** The one thing that most needs saying. An open posting with nobody waiting needs nothing. */
function Headline({ job }: { job: PostingRow }): ReactNode {
  const t = useWords();
  if (job.nonsense) return <Badge tone="red">{t('nonsense')}</Badge>;
  if (job.slotsFilled > job.slotsTotal) return <Badge tone="red">{t('overHired')}</Badge>;
  if (job.waiting > 0) return <Badge tone="sky">{t('waiting', { count: job.waiting })}</Badge>;
  // Its usual blue would look like a posting with people waiting.
  if (job.status === 'full')
    return <StatusBadge label={{ ...JOB_STATUS_LABELS.full, tone: 'slate' }} />;
  return job.status !== 'open' && <StatusBadge label={JOB_STATUS_LABELS[job.status]} />;
}

export function PostingList({
  q,
  date,
  group,
}: RawInput<ConsoleApi['listPostings']>): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const pages = usePages(consoleApi.listPostings, { q, date, group });
  const isFiltered = q || date || group !== 'upcoming';
  return (
    <>
      {group === 'past' && q && !date && (
        <p className="pb-2 text-caption text-muted">
          {t('searchedPast', { days: SEARCHED_PAST_DAYS })}
        </p>
      )}
      <Paged
        pages={pages}
        empty={t(isFiltered ? 'noMatch' : 'noneYet')}
        emptyIcon={BriefcaseBusiness}
      >
        {(jobs) => (
          <ListCards label={t('title')}>
            {jobs.map((job) => (
              <ListCard
                key={job.id}
                id={job.id}
                title={job.title}
                badge={<Headline job={job} />}
                caption={
                  <>
                    {wordShift(job, language)}
                    <span className="block truncate">{job.siteName}</span>
                  </>
                }
                aside={<SlotsFilled job={job} />}
              />
            ))}
          </ListCards>
        )}
      </Paged>
    </>
  );
}
