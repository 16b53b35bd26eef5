import { CONTACT_AGENCY_TO_CANCEL } from '@hitohi/core/rules/apply';
import { applicationsCloseAt } from '@hitohi/core/rules/posting';
import { standingOf } from '@hitohi/core/rules/standing';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { formatMoment } from '@hitohi/core/wording/format';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Posting } from '../../hooks/search/usePosting';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useLanguage } from '../../i18n/language';
import { BACK_IF_OPEN, type Navigation } from '../../navigation/params';
import { CallAgency } from '../myJob/CallAgency';
import { Decision } from '../myJob/Decision';
import type { JobNowProps } from '../myJob/props';
import { Hindrance } from './Hindrance';

function Apply({ job, objection, now }: Posting & { now: Date }): ReactElement {
  const { t } = useTranslation(['jobDetail', 'common']);
  const navigation = useNavigation<Navigation>();
  const language = useLanguage();
  const online = useOnline();
  const closes = applicationsCloseAt(job);
  const closesToday = japanDate(closes) === japanDate(now);
  return (
    <>
      <Hindrance job={job} objection={objection} />
      <Columns>
        <Stack accessible grow gap="none" justify="center">
          <Text size="caption" ink="muted">
            {t('applyBy')}
          </Text>
          <Text>
            {closesToday
              ? `${t('common:today')} ${japanTime(closes)}`
              : formatMoment(closes, language)}
          </Text>
        </Stack>
        <Button
          grow
          label={t('apply')}
          disabled={objection !== null || !online}
          onPress={() => navigation.navigate('ApplyConfirm', { jobId: job.id })}
        />
      </Columns>
    </>
  );
}

function Hired({ application, now }: JobNowProps): ReactElement {
  const { t } = useTranslation('jobDetail');
  const navigation = useNavigation<Navigation>();
  const language = useLanguage();
  const standing = standingOf(application, now);
  const { tone, [language]: status } = STANDING_LABELS[standing];
  return (
    <>
      {standing === 'hired' ? (
        <Banner tone={tone} title={status} message={CONTACT_AGENCY_TO_CANCEL.message[language]} />
      ) : (
        <Banner tone={tone} message={status} />
      )}
      <Columns>
        <CallAgency grow />
        <Button
          grow
          label={t('openMyJob')}
          onPress={() => navigation.navigate('MyJob', { jobId: application.jobId }, BACK_IF_OPEN)}
        />
      </Columns>
    </>
  );
}

/** Apply, or where the worker's application stands. After withdrawing they may apply again. */
export function JobActions(posting: Posting): ReactElement {
  const now = useNow();
  const { application, job } = posting;
  if (!application || application.status === 'withdrawn') return <Apply {...posting} now={now} />;
  const Status = application.status === 'hired' ? Hired : Decision;
  return <Status application={{ ...application, job }} now={now} />;
}
