import { ATTENDANCE_STATES, attendanceAt } from '@hitohi/core/rules/attendance';
import { REPORT_FLAGS } from '@hitohi/core/rules/review';
import { japanInstant } from '@hitohi/core/time/japan';
import { toTimesheet } from '@hitohi/server/console/reports/view';
import { toSigns } from '@hitohi/server/console/today/view';
import { without } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listApplications } from '../memory/repositories';
import { Tables } from '../memory/tables';
import { setScenes } from './scenes';
import { workTheDays } from './workdays';
import { CREW, WORKERS } from './workers';

test.each(['00:00', '09:14', '23:46'])(
  'at %s the crew shows every state and flag',
  async (time) => {
    const stage = { tables: new Tables(), now: japanInstant('2027-01-10', time) };
    stage.tables.insert('workers', ...WORKERS);
    await setScenes(stage);
    await workTheDays(stage);

    const records = listApplications(stage.tables, { workerIds: CREW.map(({ id }) => id) });
    const signs = records.filter(({ status }) => status === 'hired').map(toSigns);
    expect(new Set(signs.map((hire) => attendanceAt(hire, stage.now).state))).toEqual(
      new Set(without(ATTENDANCE_STATES, 'no_show')),
    );
    expect(signs.filter(({ hasUnseenChange }) => hasUnseenChange)).toHaveLength(1);
    expect(
      new Set(records.flatMap((record) => toTimesheet(record, CREW[0], [], stage.now).flags)),
    ).toEqual(new Set(REPORT_FLAGS));
  },
);
