import { consoleApi } from '@hitohi/core/contract/console';
import type { PostingFile } from '@hitohi/core/contract/console/postings';
import { formatYen } from '@hitohi/core/wording/format';
import { JOB_STATUS_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { History } from '../../components/audit/History';
import { Badge, StatusBadge } from '../../components/Badge';
import { DetailHeading } from '../../components/ListDetail';
import { Loaded } from '../../components/States';
import { Tabs } from '../../components/Tabs';
import { useRead } from '../../data/useRead';
import { useCommonWords } from '../../i18n/common';
import { useFieldLabels } from '../../i18n/fields';
import { useLanguage } from '../../i18n/language';
import { wordShift } from '../applications/postingSummary';
import { PostingActions } from './PostingActions';
import { ApplicantsTab } from './tabs/ApplicantsTab';
import { DetailsTab } from './tabs/DetailsTab';
import { TermsTab } from './tabs/TermsTab';
import { Warnings } from './Warnings';
import { useWords } from './wording';

function OpenFile({ file }: { file: PostingFile }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const labelOf = useFieldLabels();
  const language = useLanguage();
  const { posting, hires } = file;
  const wage = t('perHour', { wage: formatYen(posting.hourlyWage) });
  const termsLabel = (
    <>
      {t('terms')}
      {hires.unacknowledged > 0 && <Badge tone="orange">{hires.unacknowledged}</Badge>}
    </>
  );
  return (
    <>
      <DetailHeading
        title={posting.title}
        badges={<StatusBadge label={JOB_STATUS_LABELS[posting.status]} />}
        caption={`${wordShift(posting, language)} · ${wage} · ${posting.siteName}`}
        actions={<PostingActions posting={posting} />}
      />
      <Warnings file={file} />
      <Tabs
        tabs={[
          { name: 'applicants', label: t('applicants'), content: <ApplicantsTab {...file} /> },
          { name: 'details', label: labelOf('preWorkDetails'), content: <DetailsTab {...file} /> },
          { name: 'terms', label: termsLabel, content: <TermsTab {...file} /> },
          { name: 'history', label: common('history'), content: <History recordId={posting.id} /> },
        ]}
      />
    </>
  );
}

export function PostingDetail({ id }: { id: string }): ReactElement {
  const query = useRead(consoleApi.getPosting, { id });
  return <Loaded query={query}>{(file) => <OpenFile file={file} />}</Loaded>;
}
