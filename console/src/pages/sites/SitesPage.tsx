import { consoleApi } from '@hitohi/core/contract/console';
import { MapPin, Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { ListCard, ListCards, ListDetail, useRecordAddress } from '../../components/ListDetail';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { SheetButtons } from '../../components/sheets/SheetButtons';
import { Paged } from '../../components/States';
import { usePages } from '../../data/usePages';
import { useFilter } from '../../hooks/useFilter';
import { SiteDetail } from './SiteDetail';
import { AddSiteDialog } from './SiteDialogs';
import { whereIs } from './whereIs';
import { useWords } from './wording';

export function SitesPage(): ReactElement {
  const t = useWords();
  const navigate = useNavigate();
  const addressOf = useRecordAddress();
  const [q, setQ] = useFilter('q');
  const [isAdding, setAdding] = useState(false);
  const pages = usePages(consoleApi.listSites, { q });

  const list = (
    <Paged pages={pages} empty={t(q ? 'noMatch' : 'noneYet')} emptyIcon={MapPin}>
      {(sites) => (
        <ListCards label={t('title')}>
          {sites.map((site) => (
            <ListCard key={site.id} id={site.id} title={site.siteName} caption={whereIs(site)} />
          ))}
        </ListCards>
      )}
    </Paged>
  );
  const actions = (
    <>
      <SheetButtons kind="sites" />
      <Button look="primary" icon={Plus} onClick={() => setAdding(true)}>
        {t('add')}
      </Button>
    </>
  );

  return (
    <Page title={t('title')} subtitle={t('subtitle')} actions={actions}>
      <ListDetail
        filters={<SearchBox label={t('search')} value={q} onChange={setQ} />}
        list={list}
        detail={(id) => <SiteDetail id={id} />}
        hint={t('choose')}
        hintIcon={MapPin}
      />
      {isAdding && (
        <AddSiteDialog
          onAdded={({ id }) => navigate(addressOf(id))}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
}
