import type { Terms } from '@hitohi/core/entities/job';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { inEachLanguage, joinLines, type Phrase } from '@hitohi/core/wording/phrase';
import { formatWorkedTimes } from '@hitohi/core/wording/worked';
import { nameShift, type News, withReason } from '../../notices/news';

const AMENDED: Phrase = { en: 'Your work report was amended', ja: '勤務報告が修正されました' };
const FILED: Phrase = {
  en: 'A work report was filed for you',
  ja: '担当者が勤務報告を入力しました',
};

function timesLine(label: Phrase, times: WorkedTimes): Phrase {
  return inEachLanguage((language) => label[language] + formatWorkedTimes(times, language));
}

/** `before` is null when the worker had sent no report. */
export function timesEntered(
  job: Terms,
  before: WorkedTimes | null,
  after: WorkedTimes,
  reason: string,
): News {
  const lines = joinLines(
    nameShift(job),
    ...(before ? [timesLine({ en: 'Before: ', ja: '修正前：' }, before)] : []),
    timesLine({ en: 'Approved: ', ja: '承認された時間：' }, after),
  );
  const body = withReason(lines, reason);
  return { type: 'job_changed', title: before ? AMENDED : FILED, body };
}
