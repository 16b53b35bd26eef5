/** The choices that a search and a job alert have in common. */
import { JOB_CATEGORIES, type JobCategory, RADII_KM } from '@hitohi/core/enums';
import { formatYen } from '@hitohi/core/wording/format';
import { CATEGORY_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { useLanguage } from '../../i18n/language';

const LOWEST_WAGES = [0, 1200, 1300, 1400, 1500, 1700, 2000];

interface Props<Value> {
  value: Readonly<Value>;
  onChange: (value: Value) => void;
}

export function RadiusChoice({
  value,
  onChange,
  titleHidden,
}: Props<number> & { titleHidden?: boolean }): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <ChipGroup
      role="radio"
      title={t('radius')}
      grow
      titleHidden={titleHidden}
      options={RADII_KM}
      chosen={[value]}
      labelOf={(radius) => t('km', { radius })}
      onPress={onChange}
    />
  );
}

export function CategoryChoice({ value, onChange }: Props<JobCategory[]>): ReactElement {
  const { t } = useTranslation('filters');
  const language = useLanguage();
  const toggle = (pressed: JobCategory): void =>
    onChange(
      JOB_CATEGORIES.filter((category) => value.includes(category) !== (category === pressed)),
    );
  return (
    <ChipGroup
      role="checkbox"
      title={t('categories')}
      options={JOB_CATEGORIES}
      chosen={value}
      labelOf={(category) => CATEGORY_LABELS[category][language]}
      onPress={toggle}
    />
  );
}

export function WageChoice({ value, onChange }: Props<number>): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <ChipGroup
      role="radio"
      title={t('lowestWage')}
      options={LOWEST_WAGES}
      chosen={[value]}
      labelOf={(yen) => (yen === 0 ? t('anyWage') : t('wageFrom', { wage: formatYen(yen) }))}
      onPress={onChange}
    />
  );
}
