import { shiftEarnings } from '@hitohi/core/rules/earnings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShiftStatement } from '../earnings/ShiftStatement';
import type { JobProps } from './props';

export function HoursAndPay({ application }: JobProps): ReactElement | null {
  const { t } = useTranslation('myJob');
  const shift = shiftEarnings(application);
  return shift && <ShiftStatement title={t('hoursAndPay')} shift={shift} />;
}
