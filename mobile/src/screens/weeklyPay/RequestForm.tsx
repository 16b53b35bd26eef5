import { workerApi } from '@hitohi/core/contract/worker';
import type { WeeklyPay } from '@hitohi/core/entities/pay';
import { MIN_PAY_REQUEST, objectToPayAmount, objectToRequestingPay } from '@hitohi/core/rules/pay';
import { weekOf } from '@hitohi/core/time/dates';
import { formatCount, formatDate, formatYen } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { EmptyState } from '../../components/States';
import { showToast } from '../../components/Toasts';
import { useDraft } from '../../hooks/forms/useDraft';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useSend } from '../../hooks/useSend';
import { useLanguage } from '../../i18n/language';
import { CallAgency } from '../myJob/CallAgency';

interface Props {
  pay: WeeklyPay;
  onRequested: () => Promise<unknown>;
}

export function RequestForm({ pay, onRequested }: Props): ReactElement {
  const { t } = useTranslation('weeklyPay');
  const language = useLanguage();
  const online = useOnline();
  const closed = objectToRequestingPay(pay, useNow());
  const { mutateAsync: requestPay } = useSend(workerApi.requestPay);
  const form = useCheckedForm({
    initial: { amount: '' },
    schema: workerApi.requestPay.input,
    object: ({ amount }) => objectToPayAmount(amount, pay.limit),
    async submit(asked) {
      const { request } = await requestPay(asked);
      showToast(t('requested', { amount: formatYen(request.amount) }));
      await onRequested();
      form.reset();
    },
  });
  useDraft('weekly-pay', form);

  if (closed && !pay.eligible) {
    return (
      <EmptyState icon="wallet-outline" message={closed.message[language]}>
        <CallAgency />
      </EmptyState>
    );
  }
  if (closed) return <Banner tone="slate" message={closed.message[language]} />;
  if (pay.limit < MIN_PAY_REQUEST) {
    return <Banner tone="slate" message={t('tooLittle', { least: formatYen(MIN_PAY_REQUEST) })} />;
  }
  return (
    <form.AppForm>
      <form.AppField name="amount">
        {(field) => (
          <field.Text
            label={t('amount')}
            hint={t('requestBy', { date: formatDate(weekOf(pay.weekStart).to, language) })}
            prefix="¥"
            inputMode="numeric"
            accessory={
              <Chip
                label={t('maximum')}
                onPress={() => field.handleChange(formatCount(pay.limit))}
              />
            }
          />
        )}
      </form.AppField>
      {online ? (
        <form.Failure />
      ) : (
        <Banner tone="slate" icon="cloud-offline" message={t('needsConnection')} />
      )}
      <form.Submit label={t('request')} disabled={!online} />
    </form.AppForm>
  );
}
