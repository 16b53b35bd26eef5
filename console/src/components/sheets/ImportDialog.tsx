import type { SheetKind } from '@hitohi/core/contract/console/sheets';
import { formatCount } from '@hitohi/core/wording/format';
import { CloudAlert, FileSpreadsheet } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommonWords } from '../../i18n/common';
import { Button } from '../Button';
import { Dialog, DialogButtons } from '../Dialog';
import { DiscardDialog } from '../form/DiscardGuard';
import { Empty } from '../States';
import { useToast } from '../Toasts';
import { ChooseFile } from './ChooseFile';
import { ImportPreview } from './ImportPreview';
import { Progress } from './Progress';
import { useImport } from './useImport';
import { useImportWords } from './wording';

interface ImportDialogProps {
  kind: SheetKind;
  onClose: () => void;
}

export function ImportDialog({ kind, onClose }: ImportDialogProps): ReactElement {
  const [t, common, toast] = [useImportWords(), useCommonWords(), useToast()];
  const [pasted, setPasted] = useState('');
  const { state, preview, startOver } = useImport(kind, ({ added, changed }) => {
    toast(t('saved', { added: formatCount(added.count), changed: formatCount(changed.count) }));
    onClose();
  });
  const isSaving = state.step === 'working' && state.isSaving;
  const [isAsking, setAsking] = useState(false);
  const close = (): void => (pasted.trim() === '' ? onClose() : setAsking(true));

  return (
    <Dialog
      title={t(`${kind}Title`)}
      description={state.step === 'choosing' ? t(`${kind}Match`) : undefined}
      width="wide"
      onClose={isSaving ? () => toast(t('keepOpen'), 'failure') : close}
    >
      {state.step === 'choosing' ? (
        <ChooseFile
          kind={kind}
          pasted={pasted}
          onPaste={setPasted}
          onChoose={preview}
          onCancel={close}
        />
      ) : (
        <p className="-mt-2 flex items-center gap-2 text-muted">
          <FileSpreadsheet className="size-4 shrink-0" />
          <span className="truncate">{state.file.name}</span>
        </p>
      )}
      {state.step === 'working' && <Progress {...state} />}
      {state.step === 'previewing' && (
        <ImportPreview kind={kind} {...state} onBack={startOver} onClose={close} />
      )}
      {state.step === 'failed' && (
        <>
          <Empty icon={CloudAlert}>{state.message}</Empty>
          <DialogButtons>
            <Button onClick={startOver}>{t('another')}</Button>
            <Button look="primary" onClick={state.retry}>
              {common('retry')}
            </Button>
          </DialogButtons>
        </>
      )}
      {isAsking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </Dialog>
  );
}
