import { wording } from '../wording';

export const applyConfirm = wording({
  title: { en: 'Confirm application', ja: '応募の確認' },
  pay: { en: '{{total}} at {{wage}} an hour', ja: '{{total}}（時給{{wage}}）' },
  confirmation: {
    en: 'I am eligible for this job and agree to the agency’s rules.',
    ja: '応募条件を満たしており、派遣会社の就業ルールに同意します。',
  },
  message: { en: 'Message (optional)', ja: 'メッセージ（任意）' },
  whatNext: {
    en: 'The agency will notify you of its decision. You can withdraw until then.',
    ja: '結果はお知らせでご連絡します。結果が出るまでは応募を取り下げられます。',
  },
  changedTitle: { en: 'The terms have just changed', ja: '募集内容が変更されました' },
  changedMessage: {
    en: 'Check the new terms and tick the box before you apply.',
    ja: '変更後の内容を確認し、チェックを入れてから応募してください。',
  },
  submit: { en: 'Submit application', ja: 'この内容で応募する' },
  sent: { en: 'Application sent', ja: '応募しました' },
});
