import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePosting } from '../../hooks/search/usePosting';
import type { ScreenProps } from '../../navigation/params';
import { JobActions } from './JobActions';
import { JobHeadline } from './JobHeadline';
import { NoPosting } from './NoPosting';
import { ShiftCard } from './ShiftCard';
import { SiteCard } from './SiteCard';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { posting, error, reload } = usePosting(route.params.jobId);
  if (!posting) return <NoPosting error={error} onRetry={reload} />;

  const { job } = posting;
  return (
    <Screen onRefresh={reload} footer={<JobActions {...posting} />}>
      <JobHeadline {...posting} />
      <ShiftCard job={job} />
      <SiteCard job={job} />
      {job.description !== '' && <Text selectable>{job.description}</Text>}
    </Screen>
  );
}
