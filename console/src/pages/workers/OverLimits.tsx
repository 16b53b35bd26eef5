import type { WorkerFile } from '@hitohi/core/contract/console/workers';
import { formatShift } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { PostingLink } from '../../components/Links';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

export function OverLimits({ hires }: { hires: WorkerFile['overLimits'] }): ReactElement {
  const t = useWords();
  const language = useLanguage();
  return (
    <Banner tone="red">
      <p className="font-bold">{t('overLimits')}</p>
      <ul>
        {hires.map(({ job, message }) => (
          <li key={job.id} className="mt-2 *:[a]:underline">
            {formatShift(job, language)} · <PostingLink job={job} />
            <p className="text-caption">{message}</p>
          </li>
        ))}
      </ul>
    </Banner>
  );
}
