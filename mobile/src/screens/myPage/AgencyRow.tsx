import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { MenuRow } from '../../components/Menu';
import { useAgency } from '../../hooks/useAgency';
import { useLinks } from '../../hooks/useLinks';

export function AgencyRow(): ReactElement {
  const { t } = useTranslation('myPage');
  const { data: agency, error, refetch } = useAgency();
  const links = useLinks();
  const unknown = error?.message ?? t('loading', { ns: 'common' });
  return (
    <MenuRow
      icon="call"
      label={t('callAgency')}
      detail={agency ? `${agency.name}\n${agency.phone}` : unknown}
      trailing={agency ? undefined : <Icon name="refresh" />}
      onPress={() => (agency ? links.call(agency.phone) : void refetch())}
    />
  );
}
