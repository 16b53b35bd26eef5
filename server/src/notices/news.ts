/**
 * What each notice says. It is written in every language, and stored in the worker's. Copies of a
 * posting share its title, so a notice about a job gives the date too, on its first line.
 */
import type { JobPosting, Terms } from '@hitohi/core/entities/job';
import type { PayRequest } from '@hitohi/core/entities/pay';
import type { NoticeType, PayStatus } from '@hitohi/core/enums';
import { deservesNotice } from '@hitohi/core/rules/terms';
import { formatDate, formatShift, formatYen } from '@hitohi/core/wording/format';
import { NOTICE_TYPE_LABELS } from '@hitohi/core/wording/labels';
import { wordMeeting } from '@hitohi/core/wording/meeting';
import { inEachLanguage, joinLines, type Phrase } from '@hitohi/core/wording/phrase';
import { wordChanges } from '@hitohi/core/wording/terms';

export interface News {
  type: NoticeType;
  title: Phrase;
  body: Phrase;
}

function titled(type: NoticeType, body: Phrase): News {
  return { type, title: NOTICE_TYPE_LABELS[type], body };
}

/** `Coffee tasting stand, Mon 11 Jan 10:00–15:00`. */
export function nameShift(
  job: Pick<Terms, 'title' | 'workDate' | 'startTime' | 'endTime'>,
): Phrase {
  return {
    en: `${job.title}, ${formatShift(job, 'en')}`,
    ja: `${formatShift(job, 'ja')}「${job.title}」`,
  };
}

/** `Coffee tasting stand, Mon 11 Jan`. */
function nameDay({ title, workDate }: Terms): Phrase {
  return {
    en: `${title}, ${formatDate(workDate, 'en')}`,
    ja: `${formatDate(workDate, 'ja')}「${title}」`,
  };
}

export function withReason(text: Phrase, reason: string | null): Phrase {
  return reason ? joinLines(text, { en: `Reason: ${reason}`, ja: `理由：${reason}` }) : text;
}

export function hired(job: JobPosting): News {
  return {
    type: 'hired',
    title: { en: 'You are hired', ja: '採用が決まりました' },
    body: joinLines(nameShift(job), wordMeeting(job)),
  };
}

export function notSelected(job: JobPosting): News {
  const shift = nameShift(job);
  return {
    type: 'rejected',
    title: { en: 'Not selected this time', ja: '選考結果のお知らせ' },
    body: { en: shift.en, ja: `${shift.ja}は、今回は見送りとなりました。` },
  };
}

export function postingCancelled(job: JobPosting): News {
  const shift = nameShift(job);
  const text = { en: `${shift.en} will not take place.`, ja: `${shift.ja}は中止になりました。` };
  return titled('job_cancelled', withReason(text, job.cancelReason));
}

export function hireCancelled(job: JobPosting): News {
  const shift = nameShift(job);
  return {
    type: 'job_cancelled',
    title: { en: 'Your hire was cancelled', ja: '採用が取り消されました' },
    body: {
      en: `You are no longer booked for ${shift.en}.`,
      ja: `${shift.ja}の勤務はなくなりました。`,
    },
  };
}

export function termsChanged(before: Terms, after: Terms): News {
  const changes = inEachLanguage((language) => {
    const lines = wordChanges(before, after, language)
      .filter((change) => deservesNotice(change.topic))
      .map((change) => ({
        en: `${change.label}: ${change.after} (was ${change.before})`,
        ja: `${change.label}：${change.before} → ${change.after}`,
      }));
    return lines.map((line) => line[language]).join('\n');
  });
  return titled('job_changed', joinLines(nameDay(after), changes));
}

export function preWorkDetails(job: JobPosting, details: string): News {
  return titled('pre_work_details', joinLines(nameDay(job), { en: details, ja: details }));
}

export function reportReminder(job: JobPosting): News {
  const day = nameDay(job);
  return titled('report_reminder', {
    en: `Send your report for ${day.en}.`,
    ja: `${day.ja}の勤務報告を送信してください。`,
  });
}

export function payUpdate({ status, amount, refusalReason }: PayRequest): News {
  const yen = formatYen(amount);
  const byStatus: Record<PayStatus, Omit<News, 'type'>> = {
    requested: {
      title: { en: 'Weekly pay under review', ja: '週払いを確認中です' },
      body: {
        en: `Your request for ${yen} is being reviewed again.`,
        ja: `${yen}の申請を再確認しています。`,
      },
    },
    approved: {
      title: { en: 'Weekly pay approved', ja: '週払いが承認されました' },
      body: {
        en: `${yen} was approved and will be paid soon.`,
        ja: `${yen}の申請が承認されました。振込をお待ちください。`,
      },
    },
    paid: {
      title: { en: 'Weekly pay paid', ja: '週払いを振り込みました' },
      body: { en: `${yen} was paid.`, ja: `${yen}を振り込みました。` },
    },
    refused: {
      title: { en: 'Weekly pay refused', ja: '週払いは承認されませんでした' },
      body: withReason(
        { en: `Your request for ${yen} was refused.`, ja: `${yen}の申請は承認されませんでした。` },
        refusalReason,
      ),
    },
  };
  return { type: 'pay_update', ...byStatus[status] };
}
