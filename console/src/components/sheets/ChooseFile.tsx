import { consoleApi } from '@hitohi/core/contract/console';
import {
  SHEET_FORMATS,
  type SheetFormat,
  type SheetKind,
} from '@hitohi/core/contract/console/sheets';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { download } from '../../data/files';
import { useCommonWords } from '../../i18n/common';
import { Button } from '../Button';
import { DialogButtons } from '../Dialog';
import { useToast } from '../Toasts';
import { DropZone } from './DropZone';
import { useExportWords, useImportWords } from './wording';

function TemplateLink(template: { kind: SheetKind; format: SheetFormat }): ReactElement {
  const t = useExportWords();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => download(consoleApi.downloadTemplate, template),
    onError: (error) => toast(error.message, 'failure'),
  });
  return (
    <Button look="link" icon={Download} busy={isPending} onClick={() => mutate()}>
      {t(template.format)}
    </Button>
  );
}

interface ChooseFileProps {
  kind: SheetKind;
  pasted: string;
  onPaste: (cells: string) => void;
  onChoose: (file: File) => void;
  onCancel: () => void;
}

export function ChooseFile({
  kind,
  pasted,
  onPaste,
  onChoose,
  onCancel,
}: ChooseFileProps): ReactElement {
  const [t, common] = [useImportWords(), useCommonWords()];
  return (
    <>
      <DropZone onChoose={onChoose} />
      <div className="-mt-2 flex flex-wrap items-center gap-x-4 text-caption text-muted">
        <span className="max-sm:w-full">{t('template')}</span>
        {SHEET_FORMATS.map((format) => (
          <TemplateLink key={format} kind={kind} format={format} />
        ))}
      </div>
      <label className="flex flex-col gap-1">
        <span className="text-caption font-bold">{t('paste')}</span>
        <textarea
          rows={4}
          spellCheck={false}
          placeholder={t('pasteHint')}
          className="control not-placeholder-shown:whitespace-pre"
          value={pasted}
          onChange={({ target }) => onPaste(target.value)}
        />
      </label>
      <DialogButtons>
        <Button onClick={onCancel}>{common('cancel')}</Button>
        <Button
          look="primary"
          disabled={pasted.trim() === ''}
          onClick={() => onChoose(new File([pasted], t('pasted')))}
        >
          {t('preview')}
        </Button>
      </DialogButtons>
    </>
  );
}
