import { monthOf, plusMonths } from '@hitohi/core/time/dates';
import { formatDate } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/language';
import { GROWTH_IN } from './growth';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface MonthStepperProps {
  /** Any date of the month that is shown. */
  month: string;
  /** Gives the first date of the month before or after. */
  onMonthChange: (month: string) => void;
  earliest?: string;
  latest?: string;
}

export function MonthStepper(props: MonthStepperProps): ReactElement {
  const { month, onMonthChange, earliest, latest } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { from, to } = monthOf(month);
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('previousMonth')}
        disabled={earliest !== undefined && from <= earliest}
        onPress={() => onMonthChange(plusMonths(from, -1))}
      />
      <Text
        heading
        grow
        size="heading"
        align="center"
        maxFontSizeMultiplier={GROWTH_IN.grid}
        accessibilityLiveRegion="polite"
      >
        {formatDate(month, language, 'month')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('nextMonth')}
        disabled={latest !== undefined && to >= latest}
        onPress={() => onMonthChange(plusMonths(from, 1))}
      />
    </Row>
  );
}
