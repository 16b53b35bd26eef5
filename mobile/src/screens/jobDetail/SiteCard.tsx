import type { JobPosting } from '@hitohi/core/entities/job';
import { boundsOf, distanceKm } from '@hitohi/core/rules/geo';
import { formatDistance } from '@hitohi/core/wording/format';
import { topicLabel } from '@hitohi/core/wording/terms';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { TermRows } from '../../components/TermRows';
import { useDevice } from '../../device/context';
import { useCentre } from '../../hooks/search/useSearchChoices';
import { useLanguage } from '../../i18n/language';
import { useScheme } from '../../theme';

const SURROUNDINGS_KM = 0.9;

function SiteMap({ job: { id, lat, lng, siteName } }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const { MapView } = useDevice();
  const camera = useMemo(() => boundsOf({ lat, lng, radius: SURROUNDINGS_KM }), [lat, lng]);
  return (
    <View style={styles.map}>
      <MapView
        interactive={false}
        label={t('siteMap')}
        scheme={useScheme()}
        camera={camera}
        markers={[{ id, lat, lng, kind: 'site', text: null, label: siteName }]}
      />
    </View>
  );
}

export function SiteCard({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const language = useLanguage();
  const centre = useCentre();
  const site = [topicLabel('site', language), centre && formatDistance(distanceKm(centre, job))];
  return (
    <Card padding="row" media={<SiteMap job={job} />}>
      <FactRow
        icon="business-outline"
        label={site.filter(Boolean).join(' · ')}
        value={[job.siteName, job.address].filter(Boolean).join('\n')}
      />
      <TermRows terms={job} topics={['meetingPoint', 'meetingTime']} />
      <FactRow
        icon="person-outline"
        label={t('siteContact')}
        value={[job.siteContact, job.sitePhone].filter(Boolean).join('\n')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 128 } });
