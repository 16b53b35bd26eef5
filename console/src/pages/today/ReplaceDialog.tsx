import { consoleApi } from '@hitohi/core/contract/console';
import type { Candidate } from '@hitohi/core/contract/console/applications';
import type { BoardRow } from '@hitohi/core/contract/console/today';
import { JOB_FULL } from '@hitohi/core/rules/posting';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog, DialogButtons } from '../../components/Dialog';
import { PhoneLink } from '../../components/Links';
import { Paged } from '../../components/States';
import { useToast } from '../../components/Toasts';
import { usePages } from '../../data/usePages';
import { useWrite } from '../../data/useWrite';
import { useCommonWords } from '../../i18n/common';
import { useWords } from './wording';

/** The replacement frees a slot, so the lack of one stops nobody. */
function problemOf({ obstacle }: Candidate): string | undefined {
  return obstacle?.code === JOB_FULL.code ? undefined : obstacle?.message;
}

interface StandbyProps {
  candidate: Candidate;
  isChosen: boolean;
  onChoose: () => void;
}

function Standby({ candidate, isChosen, onChoose }: StandbyProps): ReactElement {
  const t = useWords();
  const { worker, record } = candidate;
  const problem = problemOf(candidate);
  return (
    <div className="relative flex flex-wrap items-center gap-x-3 rounded-card border bg-surface p-3 has-checked:border-accent has-checked:bg-accent-tint">
      <label className="flex flex-1 basis-[12rem] items-center gap-3 after:absolute after:inset-0 has-enabled:cursor-pointer">
        <input
          type="radio"
          name="standby"
          className="z-1 size-4 shrink-0"
          disabled={problem !== undefined}
          checked={isChosen}
          onChange={onChoose}
        />
        <span className="flex flex-col">
          <b>{worker.displayName}</b>
          <span className="text-caption text-muted">{t('record', record)}</span>
          {problem && <span className="text-caption text-danger">{problem}</span>}
        </span>
      </label>
      <span className="relative xs:ml-7">
        <PhoneLink phone={worker.phone} />
      </span>
    </div>
  );
}

interface ReplaceDialogProps {
  row: BoardRow;
  onClose: () => void;
}

export function ReplaceDialog({ row, onClose }: ReplaceDialogProps): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const name = row.worker.displayName;
  const pages = usePages(consoleApi.listApplicants, { id: row.job.id });
  const [chosen, choose] = useState<Candidate | null>(null);
  const [first, second] = pages.data?.filter((candidate) => !problemOf(candidate)) ?? [];
  if (!chosen && first && !second) choose(first);
  const send = useWrite(consoleApi.replaceHire);
  const replace = useMutation({
    mutationFn: (standby: Candidate) => send({ id: row.id, standbyId: standby.id }),
    onSuccess: (_, { worker }) => {
      toast(t('replaced', { name, standby: worker.displayName }));
      onClose();
    },
  });

  return (
    <Dialog
      title={t('replaceTitle', { name })}
      description={t('replaceBody', { name })}
      onClose={onClose}
    >
      <Paged pages={pages} empty={t('noStandby')}>
        {(candidates) => (
          <div role="radiogroup" aria-label={t('standby')} className="flex flex-col gap-2">
            {candidates.map((candidate) => (
              <Standby
                key={candidate.id}
                candidate={candidate}
                isChosen={candidate.id === chosen?.id}
                onChoose={() => choose(candidate)}
              />
            ))}
          </div>
        )}
      </Paged>
      <DialogButtons above={replace.error && <Banner tone="red">{replace.error.message}</Banner>}>
        <Button onClick={onClose}>{common('back')}</Button>
        <Button
          look="primary"
          disabled={!chosen}
          busy={replace.isPending}
          onClick={() => chosen && replace.mutate(chosen)}
        >
          {t('replace')}
        </Button>
      </DialogButtons>
    </Dialog>
  );
}
