import type { JobAlert } from '@hitohi/core/entities/alert';
import { formatYen } from '@hitohi/core/wording/format';
import { CATEGORY_LABELS } from '@hitohi/core/wording/labels';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useNarrow } from '../../components/growth';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { RowWords } from '../../components/RowWords';
import { useSearchByAlert } from '../../hooks/search/useAlerts';
import { useHome } from '../../hooks/search/useSearchChoices';
import { useLanguage } from '../../i18n/language';
import type { Navigation } from '../../navigation/params';

export function AlertCard({
  alert,
  onDelete,
}: {
  alert: JobAlert;
  onDelete: () => void;
}): ReactElement {
  const { t } = useTranslation(['jobAlerts', 'filters', 'location']);
  const navigation = useNavigation<Navigation>();
  const language = useLanguage();
  const search = useSearchByAlert();
  const narrow = useNarrow();
  const home = useHome();
  const { place, radius, q, category, minWage } = alert;

  const where = `${place?.label ?? t('location:home')} · ${t('filters:km', { radius })}`;
  const conditions = [
    q !== '' && t('quoted', { q }),
    ...category.map((kind) => CATEGORY_LABELS[kind][language]),
    minWage > 0 && t('filters:wageFrom', { wage: formatYen(minWage) }),
  ].filter(Boolean);

  return (
    <Card padding="row">
      <Row gap="md">
        {!narrow && <IconTile icon={place ? 'location' : 'home'} />}
        <RowWords label={where} detail={conditions.join(' · ') || t('anyJob')} />
        <IconButton icon="trash-outline" label={t('deleteNamed', { where })} onPress={onDelete} />
      </Row>
      {(place ?? home) ? (
        <Button
          kind="secondary"
          icon="search"
          label={t('showJobs')}
          onPress={() => search(alert)}
        />
      ) : (
        <Banner
          tone="orange"
          message={t('needsHome')}
          onPress={() => navigation.navigate('HomeArea')}
        />
      )}
    </Card>
  );
}
