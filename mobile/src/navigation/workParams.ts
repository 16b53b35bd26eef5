export type WorkTabParams = { Calendar: undefined };

export type WorkStackParams = {
  MyJob: { applicationId: string };
  WorkReport: { applicationId: string };
  WeeklyPay: undefined;
  Earnings: undefined;
};
