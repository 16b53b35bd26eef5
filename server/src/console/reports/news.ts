import type { Terms } from '@hitohi/core/entities/job';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { inEachLanguage, type Phrase } from '@hitohi/core/wording/phrase';
import { formatWorkedTimes } from '@hitohi/core/wording/worked';
import { nameShift, type News } from '../../notices/news';

const AMENDED: Phrase = { en: 'Your work report was amended', ja: '勤務報告が修正されました' };
const FILED: Phrase = {
  en: 'A work report was filed for you',
  ja: '担当者が勤務報告を入力しました',
};

/** `before` is null when the worker had sent no report. */
export function timesEntered(
  job: Terms,
  before: WorkedTimes | null,
  after: WorkedTimes,
  reason: string,
): News {
  const body = inEachLanguage((language) => {
    const approved = formatWorkedTimes(after, language);
    const earlier = before && formatWorkedTimes(before, language);
    const lines = [
      nameShift(job),
      ...(earlier ? [{ en: `Before: ${earlier}`, ja: `修正前：${earlier}` }] : []),
      { en: `Approved: ${approved}`, ja: `承認された時間：${approved}` },
      { en: `Reason: ${reason}`, ja: `理由：${reason}` },
    ];
    return lines.map((line) => line[language]).join('\n');
  });
  return { type: 'job_changed', title: before ? AMENDED : FILED, body };
}
