import { consoleApi } from '@hitohi/core/contract/console';
import type { AgencySettings } from '@hitohi/core/contract/console/settings';
import { formatYen } from '@hitohi/core/wording/format';
import { type AnyFormApi, type AnyFormState, useStore } from '@tanstack/react-form';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/fields';
import { Form, FormFailure, SubmitButton } from '../../components/form/Form';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { Loaded } from '../../components/States';
import { useToast } from '../../components/Toasts';
import { useCoordinator } from '../../data/session';
import { useRead } from '../../data/useRead';
import { useWrite } from '../../data/useWrite';
import { useCommonWords } from '../../i18n/common';
import { useWords } from './wording';

function ChangedMeanwhile({ form, wage }: { form: AnyFormApi; wage: number }): ReactNode {
  const t = useWords();
  const isTyping = useStore(
    form.store,
    (state: AnyFormState) => state.isTouched && !state.isSubmitting,
  );
  const [seen, setSeen] = useState(wage);
  if (!isTyping && seen !== wage) setSeen(wage);
  return (
    seen !== wage && <Banner tone="orange">{t('wageChanged', { wage: formatYen(wage) })}</Banner>
  );
}

function WageForm({ settings }: { settings: AgencySettings }): ReactElement {
  const t = useWords();
  const common = useCommonWords();
  const toast = useToast();
  const mayChange = useCoordinator().role === 'administrator';
  const update = useWrite(consoleApi.updateSettings);
  const form = useCheckedForm({
    initial: { minimumWage: String(settings.minimumWage) },
    live: true,
    schema: consoleApi.updateSettings.input,
    submit: (typed) => update(typed).then(() => toast(common('saved'))),
  });
  return (
    <div className="max-w-lg rounded-card border bg-surface p-4">
      <Form form={form}>
        <p>{t('minimumWageLead')}</p>
        <TextField
          form={form}
          name="minimumWage"
          label={t('minimumWageLabel')}
          hint={t(mayChange ? 'minimumWageHint' : 'administratorsOnly')}
          inputMode="numeric"
          disabled={!mayChange}
        />
        <ChangedMeanwhile form={form} wage={settings.minimumWage} />
        <FormFailure form={form} />
        {mayChange && (
          <SubmitButton form={form} className="self-end">
            {common('save')}
          </SubmitButton>
        )}
      </Form>
      <DiscardGuard form={form} />
    </div>
  );
}

export function MinimumWage(): ReactElement {
  const query = useRead(consoleApi.getSettings, {});
  return <Loaded query={query}>{(settings) => <WageForm settings={settings} />}</Loaded>;
}
