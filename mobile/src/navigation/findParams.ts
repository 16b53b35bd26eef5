export type FindTabParams = { Search: undefined };

export type FindStackParams = {
  JobDetail: { jobId: string };
  ApplyConfirm: { jobId: string };
  /** `thenSearch` centres the map on the home area once it is saved. */
  HomeArea: { thenSearch: true } | undefined;
  JobAlerts: undefined;
  NewAlert: undefined;
};
