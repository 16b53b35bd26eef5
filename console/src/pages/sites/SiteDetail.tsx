import { consoleApi } from '@hitohi/core/contract/console';
import type { Site } from '@hitohi/core/contract/console/sites';
import { MAX_KEYWORD_LENGTH } from '@hitohi/core/rules/search';
import { formatPosition } from '@hitohi/core/text/position';
import { type ReactElement, useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { History } from '../../components/audit/History';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Fact, Facts } from '../../components/Facts';
import { PhoneLink } from '../../components/Links';
import { DetailHeading, useRecordAddress } from '../../components/ListDetail';
import { Loaded } from '../../components/States';
import { Tabs } from '../../components/Tabs';
import { useToast } from '../../components/Toasts';
import { useRead } from '../../data/useRead';
import { useWrite } from '../../data/useWrite';
import { useCommonWords } from '../../i18n/common';
import { useFieldLabels } from '../../i18n/fields';
import { Repinning } from './Repinning';
import { EditSiteDialog } from './SiteDialogs';
import { SiteMap } from './SiteMap';
import { useWords } from './wording';

function SiteActions({ site }: { site: Site }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const navigate = useNavigate();
  const addressOf = useRecordAddress();
  const [dialog, open] = useState<'edit' | 'remove' | null>(null);
  const send = useWrite(consoleApi.removeSite);
  const { id, siteName: name } = site;

  async function remove(): Promise<void> {
    await send({ id });
    await navigate(addressOf());
    toast(t('removed', { name }));
  }

  return (
    <>
      <Button onClick={() => open('edit')}>{common('edit')}</Button>
      <Button look="danger" onClick={() => open('remove')}>
        {t('remove')}
      </Button>
      {dialog === 'edit' && <EditSiteDialog site={site} onClose={() => open(null)} />}
      {dialog === 'remove' && (
        <ConfirmDialog
          destructive
          title={t('removeTitle', { name })}
          description={t('removeBody')}
          submitLabel={t('remove')}
          onConfirm={remove}
          onClose={() => open(null)}
        />
      )}
    </>
  );
}

function SiteFacts({ site }: { site: Site }): ReactElement {
  const t = useWords();
  const labelOf = useFieldLabels();
  const search = new URLSearchParams({ q: site.siteName.slice(0, MAX_KEYWORD_LENGTH) });
  return (
    <>
      <SiteMap point={site} className="h-72" />
      <Facts>
        <Fact label={t('position')}>{formatPosition(site)}</Fact>
        <Fact label={labelOf('meetingPoint')}>{site.meetingPoint}</Fact>
        <Fact label={labelOf('siteContact')}>{site.siteContact}</Fact>
        <Fact label={labelOf('sitePhone')}>
          <PhoneLink phone={site.sitePhone} />
        </Fact>
      </Facts>
      <Link to={`/postings?${search}`} className="link self-start pointer-coarse:py-3">
        {t('seePostings')}
      </Link>
    </>
  );
}

export function SiteDetail({ id }: { id: string }): ReactElement {
  const common = useCommonWords();
  return (
    <Loaded query={useRead(consoleApi.getSite, { id })}>
      {(site) => (
        <>
          <DetailHeading
            title={site.siteName}
            caption={site.address}
            actions={<SiteActions site={site} />}
          />
          <Repinning id={id} />
          <Tabs
            tabs={[
              { name: 'details', label: common('details'), content: <SiteFacts site={site} /> },
              { name: 'history', label: common('history'), content: <History recordId={id} /> },
            ]}
          />
        </>
      )}
    </Loaded>
  );
}
