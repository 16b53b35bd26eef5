import { POSTING_GROUPS } from '@hitohi/core/contract/console/postings';
import { JOB_STATUS_LABELS } from '@hitohi/core/wording/labels';
import { BriefcaseBusiness, Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { DateFilter } from '../../components/DateFilter';
import { ListDetail } from '../../components/ListDetail';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { Select } from '../../components/Select';
import { SheetButtons } from '../../components/sheets/SheetButtons';
import { useDateFilter } from '../../hooks/useDateFilter';
import { useChoiceFilter, useFilter } from '../../hooks/useFilter';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { CreateDialog } from './editing/PostingDialogs';
import { PostingDetail } from './PostingDetail';
import { PostingList } from './PostingList';
import { useWords } from './wording';

export function PostingsPage(): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const language = useLanguage();
  const [q, setQ] = useFilter('q');
  const [date, setDate] = useDateFilter();
  const [group, setGroup] = useChoiceFilter('group', POSTING_GROUPS);
  const [isCreating, setCreating] = useState(false);
  const groups = POSTING_GROUPS.map((value) => ({
    value,
    label: value === 'upcoming' || value === 'past' ? t(value) : JOB_STATUS_LABELS[value][language],
  }));

  const filters = (
    <>
      <SearchBox label={t('search')} value={q} onChange={setQ} />
      <div className="flex grow gap-2">
        <Select
          className="grow"
          aria-label={common('show')}
          options={groups}
          value={group}
          onChange={setGroup}
        />
        <DateFilter value={date} onChange={setDate} />
      </div>
    </>
  );
  const actions = (
    <>
      <SheetButtons kind="postings" />
      <Button look="primary" icon={Plus} onClick={() => setCreating(true)}>
        {t('create')}
      </Button>
    </>
  );

  return (
    <Page title={t('title')} subtitle={t('subtitle')} actions={actions}>
      <ListDetail
        filters={filters}
        list={<PostingList q={q} date={date} group={group} />}
        detail={(id) => <PostingDetail id={id} />}
        hint={t('choose')}
        hintIcon={BriefcaseBusiness}
      />
      {isCreating && <CreateDialog onClose={() => setCreating(false)} />}
    </Page>
  );
}
