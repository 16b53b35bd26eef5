import { consoleApi } from '@hitohi/core/contract/console';
import type { WorkerFile } from '@hitohi/core/contract/console/workers';
import { LANGUAGE_LABELS } from '@hitohi/core/wording/fields';
import { formatDate } from '@hitohi/core/wording/format';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Fact, Facts } from '../../components/Facts';
import { Figure, Figures } from '../../components/Figures';
import { PhoneLink } from '../../components/Links';
import { useToast } from '../../components/Toasts';
import { useWrite } from '../../data/useWrite';
import { useFieldLabels } from '../../i18n/fields';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

function SignIns({ file: { worker, signedInPhones: count } }: { file: WorkerFile }): ReactElement {
  const t = useWords();
  const toast = useToast();
  const { id, displayName: name } = worker;
  const [isAsking, setAsking] = useState(false);
  const signOut = useWrite(consoleApi.signOutWorker);
  return (
    <div className="flex flex-wrap items-baseline justify-between gap-x-4">
      {count > 0 ? t('signedIn', { count }) : t('notSignedIn')}
      {count > 0 && (
        <Button look="dangerLink" onClick={() => setAsking(true)}>
          {t('signOut')}
        </Button>
      )}
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('signOutTitle', { name })}
          description={t('signOutBody')}
          submitLabel={t('signOutConfirm')}
          onConfirm={() => signOut({ id }).then(() => toast(t('signedOut', { name })))}
          onClose={() => setAsking(false)}
        />
      )}
    </div>
  );
}

export function WorkerFacts({ file }: { file: WorkerFile }): ReactElement {
  const t = useWords();
  const labelOf = useFieldLabels();
  const language = useLanguage();
  const { record, worker } = file;
  const { email, phone, birthDate, hoursCap } = worker;
  return (
    <>
      <Figures>
        <Figure label={t('shiftsDone')} value={record.shiftsDone} />
        <Figure label={t('upcoming')} value={record.upcoming} />
        <Figure label={t('noShows')} value={record.noShows} alarming={record.noShows > 0} />
      </Figures>
      <Facts>
        <Fact label={labelOf('phone')}>
          <PhoneLink phone={phone} />
        </Fact>
        <Fact label={labelOf('email')}>{email}</Fact>
        <Fact label={labelOf('language')}>{LANGUAGE_LABELS[worker.language][language]}</Fact>
        <Fact label={labelOf('weeklyPayEligible')}>
          {t(worker.weeklyPayEligible ? 'eligible' : 'notEligible')}
        </Fact>
        <Fact label={labelOf('birthDate')}>
          {birthDate && formatDate(birthDate, language, 'full')}
        </Fact>
        <Fact label={labelOf('hoursCap')}>{hoursCap && t('capOf', { hours: hoursCap })}</Fact>
        <Fact label={t('appSignIn')}>
          <SignIns file={file} />
        </Fact>
      </Facts>
    </>
  );
}
