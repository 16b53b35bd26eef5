import { consoleApi } from '@hitohi/core/contract/console';
import { type RegisteredWorker, Registration } from '@hitohi/core/contract/console/workers';
import { objectToRegistration } from '@hitohi/core/rules/registration';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';
import * as v from 'valibot';
import { changedFrom, checkingOnly } from '../../components/form/edits';
import { FormDialog } from '../../components/form/FormDialog';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { useRecordAddress } from '../../components/ListDetail';
import { useToast } from '../../components/Toasts';
import { useWrite } from '../../data/useWrite';
import { useCommonWords } from '../../i18n/common';
import { asTyped, RegistrationFields, type TypedRegistration } from './RegistrationFields';
import { useWords } from './wording';

export function RegisterDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useWords();
  const toast = useToast();
  const navigate = useNavigate();
  const addressOf = useRecordAddress();
  const register = useWrite(consoleApi.registerWorker);
  const form = useCheckedForm({
    initial: asTyped(),
    schema: Registration,
    object: (after) => objectToRegistration(after, null, new Date()),
    submit: async (typed, { displayName }) => {
      const { id } = await register(typed);
      await navigate(addressOf(id));
      toast(t('registered', { name: displayName }));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      width="medium"
      title={t('register')}
      submitLabel={t('registerConfirm')}
      onClose={onClose}
    >
      <RegistrationFields form={form} emailHint={t('contactHint')} />
    </FormDialog>
  );
}

interface EditDialogProps {
  worker: RegisteredWorker;
  onClose: () => void;
}

export function EditDialog({ worker, onClose }: EditDialogProps): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const edit = useWrite(consoleApi.editWorker);
  const [initial] = useState(asTyped(worker));
  const changedIn = (typed: TypedRegistration): Partial<TypedRegistration> =>
    changedFrom(initial, typed);
  const form = useCheckedForm({
    initial,
    schema: checkingOnly(changedIn, v.partial(Registration)),
    object: (edits) => objectToRegistration({ ...worker, ...edits }, worker, new Date()),
    submit: async (typed) => {
      await edit({ id: worker.id, ...changedIn(typed) });
      toast(common('saved'));
      onClose();
    },
  });
  const hint = t('contactChangeHint');
  return (
    <FormDialog
      form={form}
      width="medium"
      title={t('editTitle')}
      submitLabel={common('save')}
      onClose={onClose}
    >
      <RegistrationFields form={form} emailHint={hint} phoneHint={hint} />
    </FormDialog>
  );
}
