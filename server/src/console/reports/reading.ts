import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import type { ReportVersion, Timesheet } from '@hitohi/core/contract/console/reports';
import type { Input, Output } from '@hitohi/core/contract/route';
import type { ApplicationRecord } from '../../applications/record';
import { found } from '../../refusal';
import { unkeptVersionOf, wasHired } from '../../reports/filing';
import { lookUpIn } from '../../rowsById';
import { findRecords } from '../applications/repository';
import type { ConsoleUnit } from '../unit';
import { listVersions, pageOfReported, pageOfUnreported } from './repository';
import { toTimesheet } from './view';

type TimesheetFile = Output<ConsoleApi['getTimesheet']>;

export async function listTimesheets(
  unit: ConsoleUnit,
  filter: Input<ConsoleApi['listTimesheets']>,
): Promise<Page<Timesheet>> {
  const readIds = filter.group === 'unreported' ? pageOfUnreported : pageOfReported;
  const page = await readIds(unit.db, filter, unit.now);
  const ids = page.items.map(({ id }) => id);
  const records = await findRecords(unit.db, ids);
  const workerOf = lookUpIn(await unit.workers.findMany(records.map(({ workerId }) => workerId)));
  const reportIds = records.flatMap(({ report }) => report?.id ?? []);
  const versions = await listVersions(unit.db, reportIds);

  const items = records.map((record) => {
    const own = versions.filter(({ reportId }) => reportId === record.report?.id);
    return toTimesheet(record, workerOf(record.workerId), own, unit.now);
  });
  return { ...page, items };
}

/** Someone who only applied has no timesheet. */
export async function readFile(
  unit: ConsoleUnit,
  application: ApplicationRecord,
): Promise<TimesheetFile> {
  const record = found(application.report || wasHired(application) ? application : null);
  const { report } = record;
  const worker = found(await unit.workers.find(record.workerId));
  const kept = report ? await listVersions(unit.db, [report.id]) : [];
  const unkept = report && unkeptVersionOf(report, unit.now);
  const versions: ReportVersion[] = unkept ? [...kept, { ...unkept, coordinatorName: null }] : kept;
  return { timesheet: toTimesheet(record, worker, kept, unit.now), versions };
}

export async function getTimesheet(
  unit: ConsoleUnit,
  { id }: Input<ConsoleApi['getTimesheet']>,
): Promise<TimesheetFile> {
  const [record] = await findRecords(unit.db, [id]);
  return readFile(unit, found(record));
}
