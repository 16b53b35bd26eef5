import { consoleApi } from '@hitohi/core/contract/console';
import type { Posting } from '@hitohi/core/contract/console/postings';
import { applicationsCloseAt, slotsLeft } from '@hitohi/core/rules/posting';
import { objectToStatusChange } from '@hitohi/core/rules/publishing';
import { formatMoment } from '@hitohi/core/wording/format';
import { UserRoundPlus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/Button';
import { useAction } from '../../../hooks/useAction';
import { useLanguage } from '../../../i18n/language';
import { SlotsFilled } from '../../applications/postingSummary';
import { AssignDialog } from './AssignDialog';
import { useWords } from './wording';

/** How far recruiting has got, with the ways to stop it and to add someone by hand. */
export function Recruiting({ posting, now }: { posting: Posting; now: Date }): ReactElement {
  const t = useWords();
  const moment = formatMoment(applicationsCloseAt(posting), useLanguage());
  const [isAssigning, setAssigning] = useState(false);
  const isInTime = objectToStatusChange(posting, 'open', now) === null;
  const change = posting.status === 'closed' ? 'reopen' : 'close';
  const action = useAction(consoleApi[`${change}Posting`], t(`${change}Done`));

  const assign = slotsLeft(posting) > 0 && (
    <Button look="link" icon={UserRoundPlus} className="ml-auto" onClick={() => setAssigning(true)}>
      {t('assign')}
    </Button>
  );
  return (
    <div className="flex flex-wrap items-center gap-x-2">
      <p className="text-caption text-muted max-sm:w-full">
        <SlotsFilled job={posting} /> ·{' '}
        {isInTime && change === 'close' ? t('closesAt', { moment }) : t('closed')}
      </p>
      {isInTime && (
        <Button
          look="link"
          className="text-caption"
          busy={action.isPending}
          onClick={() => action.mutate({ id: posting.id })}
        >
          {t(change)}
        </Button>
      )}
      {assign}
      {isAssigning && <AssignDialog posting={posting} onClose={() => setAssigning(false)} />}
    </div>
  );
}
