import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input, Output } from '@hitohi/core/contract/route';
import { copyTo } from '@hitohi/core/rules/drafting';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { formatDate } from '@hitohi/core/wording/format';
import { inEachLanguage } from '@hitohi/core/wording/phrase';
import { wordChanges } from '@hitohi/core/wording/terms';
import { intersection, uniqBy } from 'es-toolkit';
import { lockSoundJob } from '../../jobs/locking';
import { ifSound } from '../../jobs/soundness';
import { found, refuseConflict } from '../../refusal';
import { refuseAll } from '../planning';
import type { ConsoleUnit } from '../unit';
import { type PlannedPosting, planPostings } from './plan';
import { listDatesWithTwin } from './repository';
import { versionOf } from './view';
import { writePostings } from './write';

type Edit = Input<ConsoleApi['editPosting']>;

const STALE_EDIT = objection(
  'stale_edit',
  'Someone else changed this posting while you were editing it. Check their changes, then save again.',
  '編集中にこの案件がほかで変更されました。変更内容を確認してから、もう一度保存してください。',
);

function alreadyCopiedTo(dates: string[]): Objection {
  const { en, ja } = inEachLanguage((language) =>
    new Intl.ListFormat(language).format(dates.map((date) => formatDate(date, language))),
  );
  return objection(
    'already_copied',
    `This job is already posted for ${en}. To take more people, add slots there.`,
    `${ja}には同じ案件がすでにあります。増員する場合は、その案件の募集人数を変更してください。`,
    'dates',
  );
}

export async function createPosting(
  unit: ConsoleUnit,
  edits: Input<ConsoleApi['createPosting']>,
): Promise<Output<ConsoleApi['createPosting']>> {
  const plan = await planPostings(unit, [{ id: null, edits }]);
  await writePostings(unit, plan);
  return { id: found(plan[0]).id };
}

async function planEdit(
  unit: ConsoleUnit,
  { id, version, ...edits }: Edit,
): Promise<PlannedPosting> {
  const planned = found((await planPostings(unit, [{ id, edits }]))[0]);
  refuseConflict(versionOf(found(planned.before)) === version ? null : STALE_EDIT);
  return planned;
}

export async function previewEdit(
  unit: ConsoleUnit,
  edit: Edit,
): Promise<Output<ConsoleApi['previewEdit']>> {
  const { stored, after, told, objections } = await planEdit(unit, edit);
  refuseAll(objections, unit.language);
  const before = ifSound(found(stored));
  return {
    told,
    changes: before ? wordChanges(before, after, unit.language) : [],
    lowersWage: after.hourlyWage < (before?.hourlyWage ?? 0),
  };
}

export async function editPosting(
  unit: ConsoleUnit,
  edit: Edit,
): Promise<Output<ConsoleApi['editPosting']>> {
  await writePostings(unit, [await planEdit(unit, edit)]);
  return {};
}

export async function copyPosting(
  unit: ConsoleUnit,
  { id, dates }: Input<ConsoleApi['copyPosting']>,
): Promise<Output<ConsoleApi['copyPosting']>> {
  const original = await lockSoundJob(unit, id);
  const taken = intersection(dates, await listDatesWithTwin(unit.db, original, dates));
  if (taken.length > 0) refuseAll([alreadyCopiedTo(taken)], unit.language);

  const plan = await planPostings(
    unit,
    dates.map((date) => ({ id: null, edits: copyTo(date, original, unit.now) })),
  );
  const dated = plan.flatMap(({ after, objections }) =>
    objections.map(({ code, message }) => ({
      code,
      field: 'dates',
      message: inEachLanguage(
        (language) => `${formatDate(after.workDate, language)}: ${message[language]}`,
      ),
    })),
  );
  refuseAll(
    uniqBy(dated, ({ code }) => code),
    unit.language,
  );
  await writePostings(unit, plan);
  return { ids: plan.map((copy) => copy.id) };
}
