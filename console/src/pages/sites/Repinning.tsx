import { consoleApi } from '@hitohi/core/contract/console';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toasts';
import { useRead } from '../../data/useRead';
import { useWrite } from '../../data/useWrite';
import { WhoIsTold } from '../postings/Consequences';
import { useWords } from './wording';

/** Offers to bring the site's upcoming postings into line with it, while any differ. */
export function Repinning({ id }: { id: string }): ReactNode {
  const t = useWords();
  const toast = useToast();
  const [isAsking, setAsking] = useState(false);
  const { data } = useRead(consoleApi.previewRepinning, { id });
  const repin = useWrite(consoleApi.repinPostings);
  if (!data?.count) return null;
  const { count, told } = data;
  return (
    <>
      <Banner tone="orange" action={<Button onClick={() => setAsking(true)}>{t('repin')}</Button>}>
        {t('pinnedElsewhere', { count })}
      </Banner>
      {isAsking && (
        <ConfirmDialog
          title={t('repinTitle', { count })}
          description={t('repinBody')}
          submitLabel={t('repin')}
          onConfirm={() => repin({ id }).then(() => toast(t('repinned')))}
          onClose={() => setAsking(false)}
        >
          <WhoIsTold told={told} />
        </ConfirmDialog>
      )}
    </>
  );
}
