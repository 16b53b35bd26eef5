import { SHEET_FORMATS } from '@hitohi/core/contract/console/sheets';
import type { Route } from '@hitohi/core/contract/route';
import { Download } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { download } from '../../data/files';
import { useCommonWords } from '../../i18n/common';
import { Button } from '../Button';
import { Dialog, DialogButtons, type DialogProps } from '../Dialog';
import { SelectField, TextField } from '../form/fields';
import { FieldRow, Form, FormFailure, SubmitButton } from '../form/Form';
import { type CheckedForm, useCheckedForm } from '../form/useCheckedForm';
import { useExportWords } from './wording';

type Choices = Record<string, string>;
export type ExportForm = CheckedForm<Choices>;

interface ExportDialogProps extends Omit<DialogProps, 'children'> {
  route: Route;
  /** What the route takes besides a format, and the fields for it. */
  initial?: Choices;
  children?: (form: ExportForm) => ReactNode;
}

export function ExportDialog({
  route,
  initial,
  children,
  ...dialog
}: ExportDialogProps): ReactElement {
  const [t, common] = [useExportWords(), useCommonWords()];
  const form = useCheckedForm<Choices, unknown>({
    initial: { format: 'xlsx', ...initial },
    schema: route.input,
    submit: (choices) => download(route, choices).then(dialog.onClose),
  });
  const formats = SHEET_FORMATS.map((value) => ({ value, label: t(value) }));

  return (
    <Dialog {...dialog}>
      <Form form={form}>
        {children?.(form)}
        <SelectField form={form} name="format" label={t('format')} options={formats} />
        <DialogButtons above={<FormFailure form={form} />}>
          <Button onClick={dialog.onClose}>{common('cancel')}</Button>
          <SubmitButton form={form} icon={Download}>
            {t('download')}
          </SubmitButton>
        </DialogButtons>
      </Form>
    </Dialog>
  );
}

export function PeriodFields({ form }: { form: ExportForm }): ReactElement {
  const t = useExportWords();
  return (
    <FieldRow>
      <TextField form={form} name="from" type="date" label={t('from')} />
      <TextField form={form} name="to" type="date" label={t('to')} />
    </FieldRow>
  );
}
