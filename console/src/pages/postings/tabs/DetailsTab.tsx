import type { Hire, PostingFile } from '@hitohi/core/contract/console/postings';
import { formatMoment } from '@hitohi/core/wording/format';
import { partition } from 'es-toolkit';
import { Send } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Toolbar } from '../../../components/Page';
import { Empty } from '../../../components/States';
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

export function DetailsTab({ posting, hires }: PostingFile): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const [isWriting, setWriting] = useState(false);
  const details = posting.preWorkDetails;
  const [unread, read] = partition(hires, ({ detailsReadAt }) => detailsReadAt === null);
  const readCount = t('readCount', { read: read.length, total: hires.length });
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
            <p className="text-muted">{hires.length > 0 ? readCount : t('sentOnHire')}</p>
          </Toolbar>
        </>
      ) : (
        <Empty icon={Send} action={write}>
          {t('noDetails')}
        </Empty>
      )}
      {details && hires.length > 0 && (
        <HiresTable
          label={readCount}
          hires={[...unread, ...read]}
          about={{
            heading: common('status'),
            cell: ({ detailsReadAt }) => <Receipt detailsReadAt={detailsReadAt} />,
          }}
        />
      )}
      {isWriting && <DetailsDialog posting={posting} onClose={() => setWriting(false)} />}
    </>
  );
}
