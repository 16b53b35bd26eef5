import { consoleApi } from '@hitohi/core/contract/console';
import type { RegisteredWorker } from '@hitohi/core/contract/console/workers';
import { formatMobile } from '@hitohi/core/text/contact';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chooser } from '../../../components/Chooser';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog, DialogButtons } from '../../../components/Dialog';
import { useToast } from '../../../components/Toasts';
import { useRead } from '../../../data/useRead';
import { useWrite } from '../../../data/useWrite';
import { useCommonWords } from '../../../i18n/common';
import { useLanguage } from '../../../i18n/language';
import { wordShift } from '../../applications/postingSummary';
import type { PostingDialogProps } from '../editing/PostingDialogs';
import { useWords } from './wording';

const SHOWN = 6;

export function AssignDialog({ posting, onClose }: PostingDialogProps): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const language = useLanguage();
  const toast = useToast();
  const [q, setQ] = useState('');
  const [chosen, choose] = useState<RegisteredWorker | null>(null);
  const { data, error } = useRead(consoleApi.listWorkers, { q });
  const send = useWrite(consoleApi.assignWorker);

  async function assign({ id: workerId, displayName: name }: RegisteredWorker): Promise<void> {
    await send({ id: posting.id, workerId });
    toast(t('assigned', { name }));
    onClose();
  }

  return (
    <Dialog title={t('assign')} description={t('assignBody')} onClose={onClose}>
      {/* Room for a full list, so that the box stays still while the results narrow. */}
      <div className="min-h-68">
        <Chooser
          label={t('assignSearch')}
          query={q}
          onQuery={setQ}
          items={data?.items.slice(0, SHOWN) ?? []}
          describe={({ displayName, registrationNumber, phone }) => ({
            name: displayName,
            caption: compact([registrationNumber, phone && formatMobile(phone)]).join(' · '),
          })}
          note={error?.message ?? (data && t('noWorker'))}
          onChoose={choose}
        />
      </div>
      <DialogButtons>
        <Button onClick={onClose}>{common('cancel')}</Button>
      </DialogButtons>
      {chosen && (
        <ConfirmDialog
          title={t('assignTitle', { name: chosen.displayName })}
          description={`${posting.title} · ${wordShift(posting, language)}`}
          submitLabel={t('assignConfirm')}
          onConfirm={() => assign(chosen)}
          onClose={() => choose(null)}
        >
          {!chosen.email && <Banner tone="orange">{t('noEmail')}</Banner>}
        </ConfirmDialog>
      )}
    </Dialog>
  );
}
