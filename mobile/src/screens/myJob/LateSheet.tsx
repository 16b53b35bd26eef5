import { lateMinutes } from '@hitohi/core/contract/worker/reports';
import { formatDuration } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ChipGroup } from '../../components/ChipGroup';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { Sheet } from '../../components/Sheet';
import { useLanguage } from '../../i18n/language';

const USUAL_MINUTES = [5, 10, 15, 30];
const LateForm = v.object({ minutes: lateMinutes });

interface Props {
  visible: boolean;
  onSend: (minutes: number) => Promise<void>;
  onClose: () => void;
}

export function LateSheet({ visible, onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  const form = useCheckedForm({
    initial: { minutes: '10' },
    schema: LateForm,
    async submit({ minutes }) {
      // The button can still be tapped while the sheet slides away.
      if (visible) await onSend(minutes);
      onClose();
    },
  });

  const send = (
    <form.AppForm>
      <form.Submit label={t('tellAgency')} />
    </form.AppForm>
  );
  return (
    <Sheet visible={visible} title={t('howLate')} onClose={onClose} footer={send}>
      <form.AppField name="minutes">
        {(field) => (
          <>
            <ChipGroup
              grow
              titleHidden
              role="radio"
              title={t('howLate')}
              options={USUAL_MINUTES}
              chosen={[Number(field.state.value)]}
              labelOf={(minutes) => formatDuration(minutes, language)}
              onPress={(minutes) => field.handleChange(String(minutes))}
            />
            <field.Text label={t('lateMinutes')} inputMode="numeric" selectTextOnFocus />
          </>
        )}
      </form.AppField>
    </Sheet>
  );
}
