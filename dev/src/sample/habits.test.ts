import { ATTENDANCE_STATES, attendanceAt } from '@hitohi/core/rules/attendance';
import { REPORT_FLAGS } from '@hitohi/core/rules/review';
import { japanInstant } from '@hitohi/core/time/japan';
import { toTimesheet } from '@hitohi/server/console/reports/view';
import { toAttendanceFacts } from '@hitohi/server/console/today/view';
import { without } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listApplications } from '../memory/repositories';
import { Tables } from '../memory/tables';
import { setScenes } from './scenes';
import { workTheDays } from './workdays';
import { CREW, workersIn } from './workers';

test.each(['00:00', '09:14', '23:46'])(
  'at %s the crew shows every state and flag',
  async (time) => {
    const now = japanInstant('2027-01-10', time);
    const stage = { tables: new Tables(), now, language: 'en' } as const;
    const workers = workersIn('en');
    stage.tables.insert('workers', ...workers);
    await setScenes(stage);
    await workTheDays(stage);

    const records = listApplications(stage.tables, { workerIds: CREW });
    const hires = records.filter(({ status }) => status === 'hired').map(toAttendanceFacts);
    expect(new Set(hires.map((hire) => attendanceAt(hire, now).state))).toEqual(
      new Set(without(ATTENDANCE_STATES, 'no_show')),
    );
    expect(hires.filter(({ hasUnseenChange }) => hasUnseenChange)).toHaveLength(1);
    expect(
      new Set(records.flatMap((record) => toTimesheet(record, workers[0], [], now).flags)),
    ).toEqual(new Set(REPORT_FLAGS));
  },
);
