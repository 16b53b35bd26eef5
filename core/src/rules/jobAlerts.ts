import { type JobAlert, MAX_JOB_ALERTS } from '../entities/alert';
import type { Worker } from '../entities/worker';
import { objection, type Objection } from './objection';

const TOO_MANY_ALERTS = objection(
  'too_many_alerts',
  `You can keep up to ${MAX_JOB_ALERTS} job alerts. Delete one first.`,
  `保存できる条件は${MAX_JOB_ALERTS}件までです。不要な条件を削除してください。`,
);
const NO_HOME_AREA = objection(
  'no_home_area',
  'Set your home area first, or choose a place.',
  '先に自宅エリアを設定するか、場所を選んでください。',
);

interface AlertFacts {
  place: JobAlert['place'];
  worker: Pick<Worker, 'homeLat' | 'homeLng'>;
  savedCount: number;
}

export function objectToAlert({ place, worker, savedCount }: AlertFacts): Objection | null {
  if (savedCount >= MAX_JOB_ALERTS) return TOO_MANY_ALERTS;
  const hasHomeArea = worker.homeLat !== null && worker.homeLng !== null;
  return place === null && !hasHomeArea ? NO_HOME_AREA : null;
}
