import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState, NotLoaded } from '../../components/States';
import type { Loading } from '../../hooks/applications/useApplications';
import { PostingLink } from './PostingLink';

interface Props {
  jobId: string;
  loading: Loading<unknown>;
}

/** In place of a screen whose application is still loading, failed to load, or does not exist. */
export function NoApplication({ jobId, loading: { data, error, refetch } }: Props): ReactElement {
  const { t } = useTranslation('myJob');
  return (
    <Screen>
      {data === undefined ? (
        <NotLoaded error={error} onRetry={refetch} />
      ) : (
        <EmptyState icon="briefcase-outline" message={t('notApplied')}>
          <PostingLink jobId={jobId} />
        </EmptyState>
      )}
    </Screen>
  );
}
