import { workerApi } from '@hitohi/core/contract/worker';
import { MAX_KEYWORD_LENGTH } from '@hitohi/core/rules/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useDraft } from '../../hooks/forms/useDraft';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useChangeAlerts } from '../../hooks/search/useAlerts';
import { useChoice, useHome } from '../../hooks/search/useSearchChoices';
import type { ScreenProps } from '../../navigation/params';
import { CategoryChoice, RadiusChoice, WageChoice } from '../search/choices';
import { AlertPlace } from './AlertPlace';

/** Starts from the search on the map, but takes its centre only if that was chosen by name. */
export function NewAlertScreen({ navigation }: ScreenProps<'NewAlert'>): ReactElement {
  const { t } = useTranslation('jobAlerts');
  const home = useHome();
  const around = useChoice('around');
  const [initial] = useState({
    place:
      around.kind === 'place' ? { label: around.label, lat: around.lat, lng: around.lng } : null,
    radius: useChoice('radius'),
    q: useChoice('q'),
    category: [...useChoice('category')],
    minWage: useChoice('minWage'),
  });
  const save = useChangeAlerts(workerApi.saveAlert);
  const form = useCheckedForm({
    initial,
    schema: workerApi.saveAlert.input,
    async submit(alert) {
      await save.mutateAsync(alert);
      showToast(t('saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useDraft('alert', form);
  const leaving = useLeaveGuard(form);

  const footer = (
    <form.AppForm>
      <form.Failure />
      <form.Subscribe selector={({ values }) => values.place ?? home}>
        {(centre) => <form.Submit label={t('save')} disabled={!centre} />}
      </form.Subscribe>
    </form.AppForm>
  );
  return (
    <Screen footer={footer}>
      <form.Field name="place">
        {(field) => (
          <AlertPlace value={field.state.value} home={home} onChange={field.handleChange} />
        )}
      </form.Field>
      <form.Field name="radius">
        {(field) => <RadiusChoice value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="category">
        {(field) => <CategoryChoice value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="minWage">
        {(field) => <WageChoice value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.AppField name="q">
        {(field) => <field.Text label={t('keyword')} limit={MAX_KEYWORD_LENGTH} />}
      </form.AppField>
      <ConfirmDialog {...leaving} />
    </Screen>
  );
}
