import { consoleApi } from '@hitohi/core/contract/console';
import { OutsideHires, type PostingFile } from '@hitohi/core/contract/console/postings';
import { objectToOutsideHires } from '@hitohi/core/rules/hiring';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { useToast } from '../../components/Toasts';
import { useWrite } from '../../data/useWrite';
import { useCommonWords } from '../../i18n/common';
import { useWords } from './wording';

export function countOutsideHires({ posting, hires }: PostingFile): number {
  return Math.max(0, posting.slotsFilled - hires.all);
}

function CountDialog({ file, onClose }: { file: PostingFile; onClose: () => void }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const record = useWrite(consoleApi.recordOutsideHires);
  const { id, slotsTotal } = file.posting;
  const hired = file.hires.all;
  const form = useCheckedForm({
    initial: { count: String(countOutsideHires(file)) },
    schema: OutsideHires,
    object: ({ count }) => objectToOutsideHires(count, slotsTotal - hired),
    submit: async (typed) => {
      await record({ id, ...typed });
      toast(common('saved'));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('outsideTitle')}
      description={t('outsideBody', { hired, slotsTotal })}
      submitLabel={common('save')}
      onClose={onClose}
    >
      <TextField form={form} name="count" label={t('outside')} inputMode="numeric" />
    </FormDialog>
  );
}

export function OutsideHiresButton({
  file,
  ...button
}: ButtonProps & { file: PostingFile }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onClick={() => setAsking(true)} />
      {isAsking && <CountDialog file={file} onClose={() => setAsking(false)} />}
    </>
  );
}
