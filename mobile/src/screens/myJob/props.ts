import type { Application } from '@hitohi/core/entities/application';

/** What the parts of My job are drawn from. */
export interface JobProps {
  application: Application;
}

export interface JobNowProps extends JobProps {
  now: Date;
}

export interface ReportingProps extends JobNowProps {
  onReport: () => void;
}
