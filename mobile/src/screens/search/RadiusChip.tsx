import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useCramped } from '../../components/growth';
import { Sheet } from '../../components/Sheet';
import { useChoice, useChoose } from '../../hooks/search/useSearchChoices';
import { RadiusChoice } from './choices';

export function RadiusChip(): ReactElement {
  const { t } = useTranslation('filters');
  const [open, setOpen] = useState(false);
  const choose = useChoose();
  const radius = useChoice('radius');
  const label = t('km', { radius });
  return (
    <>
      <Chip
        label={label}
        spoken={`${t('radius')}: ${label}`}
        trailingIcon={useCramped() ? undefined : 'chevron-down'}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('radius')} onClose={() => setOpen(false)}>
        <RadiusChoice
          titleHidden
          value={radius}
          onChange={(chosen) => {
            choose({ radius: chosen });
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
