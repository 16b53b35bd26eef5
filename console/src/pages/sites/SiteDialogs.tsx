import { consoleApi } from '@hitohi/core/contract/console';
import { type Site, SiteForm } from '@hitohi/core/contract/console/sites';
import { formatPosition } from '@hitohi/core/text/position';
import { omit } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import * as v from 'valibot';
import { changedFrom, checkingOnly } from '../../components/form/edits';
import { FormDialog } from '../../components/form/FormDialog';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { useToast } from '../../components/Toasts';
import { useWrite } from '../../data/useWrite';
import { useCommonWords } from '../../i18n/common';
import { SiteFormFields, type TypedSite } from './SiteFormFields';
import { useWords } from './wording';

interface AddSiteDialogProps {
  /** What was searched for in vain. */
  siteName?: string;
  onAdded: (site: Site) => unknown;
  onClose: () => void;
}

export function AddSiteDialog({
  siteName = '',
  onAdded,
  onClose,
}: AddSiteDialogProps): ReactElement {
  const t = useWords();
  const toast = useToast();
  const add = useWrite(consoleApi.addSite);
  const form = useCheckedForm({
    initial: {
      siteName,
      address: '',
      position: '',
      meetingPoint: '',
      siteContact: '',
      sitePhone: '',
    },
    schema: SiteForm,
    submit: async (typed) => {
      const site = await add(typed);
      await onAdded(site);
      toast(t('added', { name: site.siteName }));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      width="wide"
      title={t('add')}
      submitLabel={t('addConfirm')}
      onClose={onClose}
    >
      <SiteFormFields form={form} />
    </FormDialog>
  );
}

export function EditSiteDialog({
  site,
  onClose,
}: {
  site: Site;
  onClose: () => void;
}): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const edit = useWrite(consoleApi.editSite);
  const [initial] = useState<TypedSite>({
    ...omit(site, ['id', 'lat', 'lng']),
    position: formatPosition(site),
  });
  const editsIn = (typed: TypedSite): Partial<TypedSite> => changedFrom(initial, typed);
  const form = useCheckedForm({
    initial,
    schema: checkingOnly(editsIn, v.partial(SiteForm)),
    submit: async (typed) => {
      await edit({ id: site.id, ...editsIn(typed) });
      toast(common('saved'));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      width="wide"
      title={t('editTitle')}
      description={t('editBody')}
      submitLabel={common('save')}
      onClose={onClose}
    >
      <SiteFormFields form={form} />
    </FormDialog>
  );
}
