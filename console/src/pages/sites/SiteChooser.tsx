import { consoleApi } from '@hitohi/core/contract/console';
import type { Site } from '@hitohi/core/contract/console/sites';
import { Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Chooser } from '../../components/Chooser';
import { useRead } from '../../data/useRead';
import { AddSiteDialog } from './SiteDialogs';
import { whereIs } from './whereIs';
import { useWords } from './wording';

const SHOWN = 3;

/** Picks a site, or adds one on top of the form that asks. */
export function SiteChooser({ onChoose }: { onChoose: (site: Site) => void }): ReactElement {
  const t = useWords();
  const [q, setQ] = useState('');
  const [isAdding, setAdding] = useState(false);
  const { data, error } = useRead(consoleApi.listSites, { q });
  return (
    <>
      <Chooser
        label={t('search')}
        query={q}
        onQuery={setQ}
        items={data?.items.slice(0, q ? 2 * SHOWN : SHOWN) ?? []}
        describe={(site) => ({ name: site.siteName, caption: whereIs(site) })}
        note={error?.message ?? (data && t(q ? 'noMatch' : 'noneYet'))}
        onChoose={onChoose}
        action={
          <Button icon={Plus} onClick={() => setAdding(true)}>
            {t('add')}
          </Button>
        }
      />
      {isAdding && (
        <AddSiteDialog siteName={q} onAdded={onChoose} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
