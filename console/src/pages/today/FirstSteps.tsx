import { consoleApi } from '@hitohi/core/contract/console';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useRead } from '../../data/useRead';
import { useWords } from './wording';

/** Where to start, for an agency that has no workers yet. */
export function FirstSteps(): ReactNode {
  const t = useWords();
  const navigate = useNavigate();
  const workers = useRead(consoleApi.listWorkers, {}).data?.items;
  if (workers?.length !== 0) return null;

  const ways = (
    <>
      <Button onClick={() => void navigate('/workers')}>{t('openWorkers')}</Button>
      <Button onClick={() => void navigate('/postings')}>{t('openPostings')}</Button>
    </>
  );
  return (
    <Banner tone="sky" action={ways}>
      {t('firstSteps')}
    </Banner>
  );
}
