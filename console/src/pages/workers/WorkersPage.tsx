import { consoleApi } from '@hitohi/core/contract/console';
import { WORKER_GROUPS } from '@hitohi/core/contract/console/workers';
import { formatMobile } from '@hitohi/core/text/contact';
import { Plus, UserRound, UsersRound } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard, ListCards, ListDetail } from '../../components/ListDetail';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { Select } from '../../components/Select';
import { SheetButtons } from '../../components/sheets/SheetButtons';
import { Paged } from '../../components/States';
import { usePages } from '../../data/usePages';
import { useChoiceFilter, useFilter } from '../../hooks/useFilter';
import { useCommonWords } from '../../i18n/common';
import { useWords } from './wording';
import { WorkerBadges } from './WorkerBadges';
import { WorkerDetail } from './WorkerDetail';
import { RegisterDialog } from './WorkerDialogs';

export function WorkersPage(): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const [q, setQ] = useFilter('q');
  const [group, setGroup] = useChoiceFilter('group', WORKER_GROUPS);
  const [isRegistering, setRegistering] = useState(false);
  const pages = usePages(consoleApi.listWorkers, { q, group });

  const groups = WORKER_GROUPS.map((value) => ({ value, label: t(value) }));
  const filters = (
    <>
      <SearchBox label={t('search')} value={q} onChange={setQ} />
      <Select aria-label={common('show')} options={groups} value={group} onChange={setGroup} />
    </>
  );
  const list = (
    <Paged
      pages={pages}
      empty={t(q || group !== 'all' ? 'noMatch' : 'noneYet')}
      emptyIcon={UsersRound}
    >
      {(workers) => (
        <ListCards label={t('title')}>
          {workers.map((worker) => (
            <ListCard
              key={worker.id}
              id={worker.id}
              title={worker.displayName}
              badge={<WorkerBadges worker={worker} />}
              caption={worker.registrationNumber}
              aside={worker.phone && formatMobile(worker.phone)}
            />
          ))}
        </ListCards>
      )}
    </Paged>
  );
  const actions = (
    <>
      <SheetButtons kind="workers" />
      <Button look="primary" icon={Plus} onClick={() => setRegistering(true)}>
        {t('register')}
      </Button>
    </>
  );

  return (
    <Page title={t('title')} subtitle={t('subtitle')} actions={actions}>
      <ListDetail
        filters={filters}
        list={list}
        detail={(id) => <WorkerDetail id={id} />}
        hint={t('choose')}
        hintIcon={UserRound}
      />
      {isRegistering && <RegisterDialog onClose={() => setRegistering(false)} />}
    </Page>
  );
}
