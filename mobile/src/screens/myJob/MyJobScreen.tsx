import { CONTACT_AGENCY_TO_CANCEL } from '@hitohi/core/rules/apply';
import { objectToCorrecting } from '@hitohi/core/rules/report';
import { standingOf } from '@hitohi/core/rules/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { timelineOf } from '../../data/reports/timeline';
import { useApplicationTo } from '../../hooks/applications/useApplications';
import { useReadJobNotices } from '../../hooks/notices/useReadJobNotices';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/params';
import { Decision } from './Decision';
import { FindAnother } from './FindAnother';
import { HoursAndPay } from './HoursAndPay';
import { JobHeading } from './JobHeading';
import { JobTerms } from './JobTerms';
import { NoApplication } from './NoApplication';
import { OnTheWay } from './OnTheWay';
import { PostingLink } from './PostingLink';
import { PreWork } from './PreWork';
import { StepButtons } from './StepButtons';
import { TermChanges } from './TermChanges';
import { Timeline } from './Timeline';

export function MyJobScreen({ navigation, route }: ScreenProps<'MyJob'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  const now = useNow();
  const loading = useApplicationTo(jobId);
  const { items } = useReportQueue();
  useReadJobNotices(jobId);

  const application = loading.data;
  if (!application) return <NoApplication jobId={jobId} loading={loading} />;

  const isHired = application.status === 'hired';
  const standing = standingOf(application, now);
  const openReport = (): void => navigation.navigate('WorkReport', { jobId });
  const footer = isHired && !objectToCorrecting(application.report) && (
    <StepButtons application={application} now={now} onReport={openReport} />
  );
  // After the first tap the timeline leads, so that each tap can be seen to land without scrolling.
  const hasBegun = timelineOf(application, items).length > 0;
  const preWork = isHired && <PreWork application={application} now={now} />;

  return (
    <Screen onRefresh={loading.refetch} footer={footer}>
      <JobHeading application={application} now={now} />
      <Decision application={application} now={now} />
      {standing === 'report_pending' && (
        <Banner tone="orange" message={t('reportDue')} onPress={openReport} />
      )}
      <TermChanges application={application} />
      {isHired && <OnTheWay application={application} now={now} />}
      {!isHired && standing !== 'applied' && standing !== 'standby' && <FindAnother />}
      {!hasBegun && preWork}
      <Timeline application={application} now={now} onReport={openReport} />
      <HoursAndPay application={application} />
      {hasBegun && preWork}
      <JobTerms application={application} />
      {standing === 'hired' && (
        <Text size="caption" ink="muted">
          {CONTACT_AGENCY_TO_CANCEL.message[language]}
        </Text>
      )}
      {!isHired && <PostingLink jobId={jobId} />}
    </Screen>
  );
}
