import { topicLabel } from '@hitohi/core/wording/terms';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePosting } from '../../hooks/search/usePosting';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/params';
import { JobActions } from './JobActions';
import { JobHeadline } from './JobHeadline';
import { NoPosting } from './NoPosting';
import { ShiftCard } from './ShiftCard';
import { SiteCard } from './SiteCard';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const language = useLanguage();
  const { posting, error, reload } = usePosting(route.params.jobId);
  if (!posting) return <NoPosting error={error} onRetry={reload} />;

  const { job } = posting;
  return (
    <Screen
      wordyFooter={posting.objection !== null}
      onRefresh={reload}
      footer={<JobActions {...posting} />}
    >
      <JobHeadline {...posting} />
      <ShiftCard job={job} />
      <SiteCard job={job} />
      {job.description !== '' && (
        <Section title={topicLabel('description', language)}>
          <Text selectable>{job.description}</Text>
        </Section>
      )}
    </Screen>
  );
}
