import { shiftSpan, meetingInstant } from '@hitohi/core/rules/shift';
import { japanTime } from '@hitohi/core/time/japan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FactRow } from '../../components/FactRow';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { showProblem } from '../../components/Toasts';
import { useDevice } from '../../device/context';
import { useLinks } from '../../hooks/useLinks';
import { CallAgency } from './CallAgency';
import type { JobNowProps } from './props';

export function PreWork({ application: { job, preWorkDetails }, now }: JobNowProps): ReactElement {
  const { t } = useTranslation('myJob');
  const { links } = useDevice();
  const { call } = useLinks();
  const showWay = async (): Promise<void> => {
    if (!(await links.openDirections({ lat: job.lat, lng: job.lng }))) showProblem(t('noMapApp'));
  };

  return (
    <Card title={t('preWork')}>
      <FactRow
        icon="flag-outline"
        label={t('meetAt', { time: japanTime(meetingInstant(job)) })}
        value={job.meetingPoint || job.siteName}
      />
      <FactRow icon="location-outline" label={job.siteName} value={job.address} />
      <FactRow
        icon="person-outline"
        label={t('siteContact')}
        value={[job.siteContact, job.sitePhone].filter(Boolean).join('\n')}
        trailing={
          job.sitePhone !== '' && (
            <IconButton
              ink="accent"
              icon="call-outline"
              label={t('callSite')}
              onPress={() => call(job.sitePhone)}
            />
          )
        }
      />
      {Boolean(preWorkDetails) && <Text selectable>{preWorkDetails}</Text>}
      {!preWorkDetails && now < shiftSpan(job).start && (
        <Text size="caption" ink="muted">
          {t('noPreWork')}
        </Text>
      )}
      <Columns>
        <Button
          grow
          kind="secondary"
          icon="navigate-outline"
          label={t('directions')}
          onPress={() => void showWay()}
        />
        <CallAgency grow />
      </Columns>
    </Card>
  );
}
