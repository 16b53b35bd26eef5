export type FindTabParams = { Search: undefined };

export type FindStackParams = {
  LocationPrimer: undefined;
  JobDetail: { jobId: string };
  ApplyConfirm: { jobId: string };
  HomeArea: undefined;
  JobAlerts: undefined;
};
