import { consoleApi } from '@hitohi/core/contract/console';
import { PostingEdits, PostingInput } from '@hitohi/core/contract/console/postingFields';
import type { Posting } from '@hitohi/core/contract/console/postings';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';
import { checkingOnly } from '../../../components/form/edits';
import { TextAreaField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { useCheckedForm } from '../../../components/form/useCheckedForm';
import { useRecordAddress } from '../../../components/ListDetail';
import { useToast } from '../../../components/Toasts';
import { useWrite } from '../../../data/useWrite';
import { useCommonWords } from '../../../i18n/common';
import { useFieldLabels } from '../../../i18n/fields';
import { PostingFormFields } from './PostingFormFields';
import { asTyped, BLANK_POSTING, editsBetween, type TypedPosting } from './typedPosting';
import { usePostingEdit } from './usePostingEdit';
import { useWords } from './wording';

export interface PostingDialogProps {
  posting: Posting;
  onClose: () => void;
}

export function CreateDialog({ onClose }: Pick<PostingDialogProps, 'onClose'>): ReactElement {
  const t = useWords();
  const toast = useToast();
  const navigate = useNavigate();
  const addressOf = useRecordAddress();
  const create = useWrite(consoleApi.createPosting);
  const form = useCheckedForm({
    initial: BLANK_POSTING,
    schema: PostingInput,
    submit: async (typed, { title }) => {
      await navigate(addressOf((await create(typed)).id));
      toast(t('published', { title }));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      width="wide"
      title={t('createTitle')}
      description={t('createBody')}
      submitLabel={t('publish')}
      onClose={onClose}
    >
      <PostingFormFields form={form} />
    </FormDialog>
  );
}

export function EditDialog({ posting, onClose }: PostingDialogProps): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const { save, prompts } = usePostingEdit(posting);
  const [initial] = useState(() => asTyped(posting));
  const editsIn = (typed: TypedPosting): Partial<TypedPosting> => editsBetween(initial, typed);
  const form = useCheckedForm({
    initial,
    schema: checkingOnly(editsIn, PostingEdits),
    submit: (typed) => save(editsIn(typed)).then(onClose),
  });
  return (
    <FormDialog
      form={form}
      width="wide"
      title={t('editTitle')}
      submitLabel={common('save')}
      onClose={onClose}
    >
      {prompts}
      <PostingFormFields form={form} />
    </FormDialog>
  );
}

export function DetailsDialog({ posting, onClose }: PostingDialogProps): ReactElement {
  const t = useWords();
  const title = useFieldLabels()('preWorkDetails');
  const { save, prompts } = usePostingEdit(posting);
  const form = useCheckedForm({
    initial: { preWorkDetails: posting.preWorkDetails ?? '' },
    schema: PostingEdits,
    submit: (typed) => save(typed).then(onClose),
  });
  return (
    <FormDialog
      form={form}
      width="medium"
      title={title}
      description={t('detailsBody')}
      submitLabel={t('send')}
      onClose={onClose}
    >
      {prompts}
      <TextAreaField
        form={form}
        name="preWorkDetails"
        label={t('message')}
        hint={t('detailsHint')}
        rows={8}
      />
    </FormDialog>
  );
}
