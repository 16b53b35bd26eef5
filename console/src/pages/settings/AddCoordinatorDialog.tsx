import { consoleApi } from '@hitohi/core/contract/console';
import { type Coordinator, ROLES } from '@hitohi/core/contract/console/coordinators';
import { ROLE_LABELS } from '@hitohi/core/wording/fields';
import type { ReactElement } from 'react';
import { SelectField, TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { useToast } from '../../components/Toasts';
import { useWrite } from '../../data/useWrite';
import { useFieldLabels } from '../../i18n/fields';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

const BLANK: Omit<Coordinator, 'id'> = { name: '', email: '', role: 'coordinator' };

export function AddCoordinatorDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useWords();
  const labelOf = useFieldLabels();
  const language = useLanguage();
  const toast = useToast();
  const add = useWrite(consoleApi.addCoordinator);
  const form = useCheckedForm({
    initial: BLANK,
    schema: consoleApi.addCoordinator.input,
    submit: async (typed, { name }) => {
      await add(typed);
      toast(t('added', { name }));
      onClose();
    },
  });
  const roles = ROLES.map((value) => ({ value, label: ROLE_LABELS[value][language] }));
  return (
    <FormDialog form={form} title={t('add')} submitLabel={t('addConfirm')} onClose={onClose}>
      <TextField form={form} name="name" label={labelOf('name')} />
      <TextField form={form} name="email" label={labelOf('email')} inputMode="email" />
      <SelectField
        form={form}
        name="role"
        label={labelOf('role')}
        hint={t('roleHint')}
        options={roles}
      />
    </FormDialog>
  );
}
