import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useApplications } from '../../hooks/applications/useApplications';
import type { FoundJob } from '../../hooks/search/useJobSearch';
import { ResultRow } from './ResultRow';

interface Props {
  visible: boolean;
  jobs: readonly FoundJob[];
  onOpen: (jobId: string) => void;
  onClose: () => void;
}

/** The jobs at one spot, which no zoom would bring apart. */
export function SiteJobs({ visible, jobs, onOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation('search');
  const applications = useApplications().data;
  const [siteName, otherSite] = new Set(jobs.map((job) => job.siteName));
  const title = siteName && !otherSite ? siteName : t('jobsHere', { count: jobs.length });
  const open = (jobId: string): void => {
    onClose();
    onOpen(jobId);
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {jobs.map((job) => (
        <ResultRow key={job.id} job={job} applications={applications} onOpen={open} />
      ))}
    </Sheet>
  );
}
