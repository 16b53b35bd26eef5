import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Divider, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { NO_FILTERS } from '../../data/search/searchChoices';
import { useChoice, useChoose } from '../../hooks/search/useSearchChoices';
import { CategoryChoice, WageChoice } from './choices';

/** Each choice takes effect at once, so the closing button can say how many jobs are left. */
export function FilterChip({
  jobCount,
  folded,
}: {
  jobCount: number;
  folded: boolean;
}): ReactElement {
  const { t } = useTranslation('filters');
  const [open, setOpen] = useState(false);
  const choose = useChoose();
  const category = useChoice('category');
  const minWage = useChoice('minWage');
  const fitsCalendar = useChoice('fitsCalendar');
  const inUse = [category.length > 0, minWage > 0, fitsCalendar].filter(Boolean).length;
  const close = (): void => setOpen(false);

  const footer = (
    <Row align="stretch">
      <Button
        kind="secondary"
        label={t('reset')}
        disabled={inUse === 0}
        onPress={() => choose(NO_FILTERS)}
      />
      <Button grow label={t('showJobs', { count: jobCount })} onPress={close} />
    </Row>
  );
  return (
    <>
      <Chip
        folded={folded}
        icon={inUse > 0 ? 'options' : 'options-outline'}
        label={inUse > 0 ? `${t('title')} · ${inUse}` : t('title')}
        selected={inUse > 0}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('title')} footer={footer} onClose={close}>
        <CategoryChoice value={category} onChange={(chosen) => choose({ category: chosen })} />
        <WageChoice value={minWage} onChange={(chosen) => choose({ minWage: chosen })} />
        <Divider />
        <SwitchRow
          label={t('fitsCalendar')}
          detail={t('aboutFitsCalendar')}
          value={fitsCalendar}
          onChange={(chosen) => choose({ fitsCalendar: chosen })}
        />
      </Sheet>
    </>
  );
}
