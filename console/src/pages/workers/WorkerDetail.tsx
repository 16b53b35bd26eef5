import { consoleApi } from '@hitohi/core/contract/console';
import type { RegisteredWorker, WorkerFile } from '@hitohi/core/contract/console/workers';
import { japanDate } from '@hitohi/core/time/japan';
import { formatDate } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { History } from '../../components/audit/History';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailHeading } from '../../components/ListDetail';
import { Loaded } from '../../components/States';
import { Tabs } from '../../components/Tabs';
import { useRead } from '../../data/useRead';
import { useAction } from '../../hooks/useAction';
import { useCommonWords } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { WorkerPay } from '../pay/WorkerPay';
import { OverLimits } from './OverLimits';
import { useWords } from './wording';
import { WorkerActions } from './WorkerActions';
import { WorkerBadges } from './WorkerBadges';
import { WorkerFacts } from './WorkerFacts';
import { WorkerJobs } from './WorkerJobs';

function PauseBanner({ worker: { id, displayName } }: { worker: RegisteredWorker }): ReactElement {
  const t = useWords();
  const lift = useAction(consoleApi.liftSignInPause, t('pauseLifted', { name: displayName }));
  const action = (
    <Button busy={lift.isPending} onClick={() => lift.mutate({ id })}>
      {t('liftPause')}
    </Button>
  );
  return (
    <Banner tone="orange" action={action}>
      {t('paused')}
    </Banner>
  );
}

function OpenFile({ file }: { file: WorkerFile }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const { worker } = file;
  const date = formatDate(japanDate(worker.createdAt), useLanguage(), 'full');
  return (
    <>
      <DetailHeading
        title={worker.displayName}
        badges={<WorkerBadges worker={worker} />}
        caption={`${worker.registrationNumber} · ${t('registeredOn', { date })}`}
        actions={<WorkerActions worker={worker} />}
      />
      {file.overLimits.length > 0 && <OverLimits hires={file.overLimits} />}
      {!worker.canSignIn && <Banner tone="orange">{t('needsEmail')}</Banner>}
      {file.signInPaused && <PauseBanner worker={worker} />}
      <Tabs
        tabs={[
          { name: 'details', label: common('details'), content: <WorkerFacts file={file} /> },
          { name: 'jobs', label: t('jobs'), content: <WorkerJobs id={worker.id} /> },
          { name: 'pay', label: t('pay'), content: <WorkerPay workerId={worker.id} /> },
          { name: 'history', label: common('history'), content: <History recordId={worker.id} /> },
        ]}
      />
    </>
  );
}

export function WorkerDetail({ id }: { id: string }): ReactElement {
  const query = useRead(consoleApi.getWorker, { id });
  return <Loaded query={query}>{(file) => <OpenFile file={file} />}</Loaded>;
}
