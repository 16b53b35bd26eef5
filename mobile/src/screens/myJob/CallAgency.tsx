import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { useAgency } from '../../hooks/useAgency';
import { useLinks } from '../../hooks/useLinks';

/** Disabled until the phone has once learnt the number. */
export function CallAgency(look: Pick<ButtonProps, 'grow'>): ReactElement {
  const { t } = useTranslation('myJob');
  const agency = useAgency().data;
  const { call } = useLinks();
  return (
    <Button
      {...look}
      kind="secondary"
      icon="call-outline"
      label={t('callAgency')}
      disabled={!agency}
      onPress={() => agency && call(agency.phone)}
    />
  );
}
