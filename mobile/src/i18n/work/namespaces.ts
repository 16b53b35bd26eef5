import { calendar } from './calendar';
import { earnings } from './earnings';
import { myJob } from './myJob';
import { weeklyPay } from './weeklyPay';
import { withdrawal } from './withdrawal';
import { workReport } from './workReport';

export const workNamespaces = { calendar, earnings, myJob, weeklyPay, withdrawal, workReport };
