import type { ReportedPay } from '@hitohi/core/rules/pay';
import { formatDuration, formatYen } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Layout';
import { useLanguage } from '../../i18n/language';

const UNKNOWN = '—';

/** Null figures are for a form whose times make no sense yet. */
interface Props {
  minutes: number | null;
  label: string;
  earned: ReportedPay | null;
}

export function WorkTotals({ minutes, label, earned }: Props): ReactElement {
  const { t } = useTranslation('earnings');
  const language = useLanguage();
  return (
    <Row wrap align="start" justify="between">
      <Figure
        label={label}
        value={minutes === null ? UNKNOWN : formatDuration(minutes, language)}
      />
      <Figure
        accent
        label={t('estimatedPay')}
        value={earned ? formatYen(earned.pay) : UNKNOWN}
        note={
          earned?.waitingPay
            ? t('onceApproved', { amount: formatYen(earned.waitingPay) })
            : undefined
        }
      />
    </Row>
  );
}
