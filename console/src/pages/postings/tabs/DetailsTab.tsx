import { consoleApi } from '@hitohi/core/contract/console';
import type { Hire, PostingFile } from '@hitohi/core/contract/console/postings';
import { formatMoment } from '@hitohi/core/wording/format';
import { Send } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Toolbar } from '../../../components/Page';
import { Empty } from '../../../components/States';
import { chained, usePages } from '../../../data/usePages';
import { useCommonWords } from '../../../i18n/common';
import { useLanguage } from '../../../i18n/language';
import { DetailsDialog } from '../editing/PostingDialogs';
import { HiresTable } from './HiresTable';
import { useWords } from './wording';

function Receipt({ detailsReadAt }: Pick<Hire, 'detailsReadAt'>): ReactElement {
  const t = useWords();
  const language = useLanguage();
  if (!detailsReadAt) return <Badge tone="orange">{t('unread')}</Badge>;
  return (
    <Badge tone="emerald">{t('read', { moment: formatMoment(detailsReadAt, language) })}</Badge>
  );
}

function Receipts({ id, label }: { id: string; label: string }): ReactElement {
  const common = useCommonWords();
  const unread = usePages(consoleApi.listHires, { id, group: 'unread' });
  const read = usePages(consoleApi.listHires, { id, group: 'read' });
  return (
    <HiresTable
      label={label}
      hires={chained(unread, read)}
      about={{
        heading: common('status'),
        selfEvident: true,
        cell: ({ detailsReadAt }) => <Receipt detailsReadAt={detailsReadAt} />,
      }}
    />
  );
}

export function DetailsTab({ posting, hires }: PostingFile): ReactElement {
  const t = useWords();
  const [isWriting, setWriting] = useState(false);
  const details = posting.preWorkDetails;
  const readCount = t('readCount', { read: hires.read, total: hires.all });
  const write = posting.status !== 'cancelled' && (
    <Button onClick={() => setWriting(true)}>
      {t(details ? 'changeDetails' : 'writeDetails')}
    </Button>
  );

  return (
    <>
      {details ? (
        <>
          <p className="rounded-card border bg-surface p-4 whitespace-pre-line">{details}</p>
          <Toolbar actions={write}>
            <p className="text-muted">{hires.all > 0 ? readCount : t('sentOnHire')}</p>
          </Toolbar>
        </>
      ) : (
        <Empty icon={Send} action={write}>
          {t('noDetails')}
        </Empty>
      )}
      {details && hires.all > 0 && <Receipts id={posting.id} label={readCount} />}
      {isWriting && <DetailsDialog posting={posting} onClose={() => setWriting(false)} />}
    </>
  );
}
