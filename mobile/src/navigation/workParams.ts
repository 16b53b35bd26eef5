export type WorkTabParams = { Calendar: undefined };

export type WorkStackParams = {
  MyJob: { jobId: string };
  WorkReport: { jobId: string };
  WeeklyPay: undefined;
  Earnings: undefined;
};
