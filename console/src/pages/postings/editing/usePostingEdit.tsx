import { CallFailure } from '@hitohi/core/client/failure';
import { type ConsoleApi, consoleApi } from '@hitohi/core/contract/console';
import type { PostingEdits } from '@hitohi/core/contract/console/postingFields';
import type { Posting } from '@hitohi/core/contract/console/postings';
import type { Output } from '@hitohi/core/contract/route';
import { type ReactElement, type ReactNode, useState } from 'react';
import type * as v from 'valibot';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Dialog, DialogButtons } from '../../../components/Dialog';
import { useToast } from '../../../components/Toasts';
import { call, refresh } from '../../../data/api';
import { useWrite } from '../../../data/useWrite';
import { useCommonWords } from '../../../i18n/common';
import { Changes, WhoIsTold } from '../Consequences';
import { ChangedMeanwhile } from './ChangedMeanwhile';
import { useWords } from './wording';

/** These name workers, which takes more room than there is under a field. */
const ABOUT_WORKERS = ['overlap', 'over_hours_cap', 'under_18_at_night'];

interface Question extends Output<ConsoleApi['previewEdit']> {
  answer: (goesAhead: boolean) => void;
}

function TellingDialog({ told, changes, lowersWage, answer }: Question): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  return (
    <Dialog title={t('confirmTitle')} onClose={() => answer(false)}>
      {changes.length > 0 && <Changes changes={changes} />}
      {lowersWage && <Banner tone="sky">{t('hiredKeepWage')}</Banner>}
      <WhoIsTold told={told} />
      <DialogButtons>
        <Button onClick={() => answer(false)}>{common('back')}</Button>
        <Button look="primary" onClick={() => answer(true)}>
          {t('confirm')}
        </Button>
      </DialogButtons>
    </Dialog>
  );
}

interface PostingEdit {
  /** Asks first if anyone would be told. It rejects unless the edit was saved. */
  save: (edits: v.InferInput<typeof PostingEdits>) => Promise<void>;
  /** Draw this at the top of the form. */
  prompts: ReactNode;
}

/** `posting` is the live one. An edit counts from the version that was on screen when it began. */
export function usePostingEdit(posting: Posting): PostingEdit {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const write = useWrite(consoleApi.editPosting);
  const [opened] = useState(posting);
  const [version, setVersion] = useState(posting.version);
  const [question, ask] = useState<Question | null>(null);
  const [isWriting, setWriting] = useState(false);
  const { id } = posting;

  async function confirm(preview: Omit<Question, 'answer'>): Promise<void> {
    const goesAhead = await new Promise<boolean>((answer) => ask({ ...preview, answer }));
    ask(null);
    if (!goesAhead) throw new Error(t('notSaved'));
  }

  /** Once the other changes are on screen, saving again is a choice made in sight of them. */
  async function catchUp(): Promise<void> {
    const latest = await call(consoleApi.getPosting, { id });
    await refresh();
    setVersion(latest.posting.version);
  }

  const save: PostingEdit['save'] = async (edits) => {
    try {
      const preview = await call(consoleApi.previewEdit, { id, version, ...edits });
      if (preview.told.length > 0) await confirm(preview);
      setWriting(true);
      await write({ id, version, ...edits });
      toast(common('saved'));
    } catch (error) {
      setWriting(false);
      if (!(error instanceof CallFailure)) throw error;
      if (error.code === 'stale_edit') await catchUp();
      throw ABOUT_WORKERS.includes(error.code) ? new Error(error.fields.startTime) : error;
    }
  };

  const prompts = (
    <>
      {!isWriting && <ChangedMeanwhile opened={opened} latest={posting} />}
      {question && <TellingDialog {...question} />}
    </>
  );
  return { save, prompts };
}
