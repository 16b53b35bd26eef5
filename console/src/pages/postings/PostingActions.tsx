import { consoleApi } from '@hitohi/core/contract/console';
import type { Posting } from '@hitohi/core/contract/console/postings';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { ReasonDialog } from '../../components/ConfirmDialog';
import { Loaded } from '../../components/States';
import { useToast } from '../../components/Toasts';
import { useRead } from '../../data/useRead';
import { useWrite } from '../../data/useWrite';
import { useCommonWords } from '../../i18n/common';
import { WhoIsTold } from './Consequences';
import { CopyDialog } from './CopyDialog';
import { EditDialog, type PostingDialogProps } from './editing/PostingDialogs';
import { useWords } from './wording';

function CancelDialog({ posting: { id, title }, onClose }: PostingDialogProps): ReactElement {
  const t = useWords();
  const toast = useToast();
  const preview = useRead(consoleApi.previewCancellation, { id });
  const cancel = useWrite(consoleApi.cancelPosting);
  return (
    <ReasonDialog
      destructive
      title={t('cancelTitle', { title })}
      description={t('cancelBody')}
      hint={t('cancelHint')}
      submitLabel={t('cancel')}
      onConfirm={(reason) => cancel({ id, reason }).then(() => toast(t('cancelled')))}
      onClose={onClose}
    >
      <Loaded query={preview}>{({ told }) => <WhoIsTold told={told} />}</Loaded>
    </ReasonDialog>
  );
}

const DIALOGS = { edit: EditDialog, copy: CopyDialog, cancel: CancelDialog };

export function PostingActions({ posting }: { posting: Posting }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const [dialog, open] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = dialog && DIALOGS[dialog];
  const [stands, isSound] = [posting.status !== 'cancelled', posting.nonsense === null];
  return (
    <>
      {stands && <Button onClick={() => open('edit')}>{common('edit')}</Button>}
      {isSound && <Button onClick={() => open('copy')}>{t('copy')}</Button>}
      {stands && isSound && (
        <Button look="danger" onClick={() => open('cancel')}>
          {t('cancel')}
        </Button>
      )}
      {OpenDialog && <OpenDialog posting={posting} onClose={() => open(null)} />}
    </>
  );
}
